import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
} from '../../domain/entities/appointment';
import { formatCount } from './textFormats';

export const appointmentMessages = {
  statuses: {
    planned: 'Planned',
    rescheduled: 'Rescheduled',
    done: 'Done',
    cancelled: 'Cancelled',
    no_show: 'No-show',
  },
  add: 'Add session',
  importFile: 'Import appointment file',
  importShort: 'Import file',
  search: 'Search sessions',
  views: { list: 'List', calendar: 'Calendar' },
  nextSession: 'Next session',
  inProgress: 'Happening now',
  today: 'Today',
  past: 'Past',
  awaitingOutcome: 'How did it go?',
  depositDue: 'Deposit due',
  noSessionsOnDay: 'No sessions on this day.',
  formatSessionCount: (count: number): string => formatCount(count, 'session'),
  empty: {
    title: 'No sessions yet',
    client: 'Add your next session, or open the file your artist sent you.',
    artist: 'Book your first client, and your week takes shape here.',
  },
  editor: {
    createTitle: 'New session',
    editTitle: 'Edit session',
    rescheduleTitle: 'Reschedule',
    title: 'Title',
    titlePlaceholder: 'Fern on forearm',
    titleRequired: 'Give the session a title.',
    counterpartName: 'Artist or studio',
    counterpartNamePlaceholder: 'Who is tattooing you?',
    start: 'Start',
    date: 'Date',
    time: 'Time',
    startInPast: 'Choose a start in the future.',
    formatOverlap: (title: string, timeSlot: string): string =>
      `Overlaps “${title}”, ${timeSlot}`,
    duration: 'Duration',
    otherDuration: 'Other',
    durationMinutes: 'Duration in minutes',
    durationInvalid: `Enter whole minutes from ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN}.`,
    reminders: 'Reminders',
    location: 'Location',
    locationPlaceholder: 'Address or room',
    notes: 'Notes',
    notesHint: 'Shared: included when you send this session as a file.',
    privateNotes: 'Private notes',
    privateNotesHint:
      'Only for you. Never part of a message or an appointment file.',
  },
  detail: {
    title: 'Session',
    reschedule: 'Reschedule',
    markDone: 'Mark done',
    markNoShow: 'Mark no-show',
    cancelSession: 'Cancel session',
    reopen: 'Reopen',
    reopened: 'Session reopened',
    bookNext: 'Book next session',
    confirm: 'Confirm',
    confirmed: 'New time confirmed',
    deleted: 'Session deleted',
    rescheduled: {
      title: 'This session was moved',
      message: 'Confirm it once you have both agreed on the new time.',
    },
    awaitingOutcome: {
      title: 'How did it go?',
      message:
        'This session has ended. Mark it done, or say below what happened instead.',
    },
    formatImportedFrom: (senderName: string): string =>
      `From a file sent by ${senderName}`,
  },
  outcomeNotices: {
    done: 'Marked done',
    cancelled: 'Session cancelled',
    no_show: 'Marked as no-show',
  },
  outcomeConfirmations: {
    done: {
      title: 'Mark done already?',
      message:
        'This session hasn’t started yet. Its reminders will be cancelled.',
      confirmLabel: 'Mark done',
    },
    no_show: {
      title: 'Mark no-show already?',
      message:
        'This session hasn’t started yet. It will count as missed, and its reminders will be cancelled.',
      confirmLabel: 'Mark no-show',
    },
    cancelled: {
      title: 'Cancel this session?',
      message:
        'It moves to Past and its reminders stop. You can reopen it later.',
      confirmLabel: 'Cancel session',
      cancelLabel: 'Keep session',
    },
  },
  deleteConfirmation: {
    title: 'Delete this session?',
    message:
      'Its reminders are cancelled. Photos and aftercare plans stay. This can’t be undone.',
    confirmLabel: 'Delete',
  },
};
