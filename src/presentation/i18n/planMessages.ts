import { formatCount } from './textFormats';

export const planMessages = {
  detail: {
    title: 'Aftercare plan',
    days: 'Days of the plan',
    done: 'done',
    overdue: 'overdue',
    checkDay: 'Check the whole day',
    uncheckDay: 'Uncheck the whole day',
    addNote: 'Add a note',
    note: 'Note',
    otherNotes: 'Notes on other days',
    expect: 'What to expect',
    avoid: 'What to avoid',
    optionsSection: 'Plan',
    addInstructions: 'Add instructions',
    editInstructions: 'Edit instructions',
    send: 'Send instructions',
    end: 'End plan',
    ended: 'Plan ended',
    resume: 'Resume plan',
    resumed: 'Plan resumed',
    deleted: 'Plan deleted',
  },
  endConfirmation: {
    title: 'End this plan?',
    message:
      'Its reminders stop and it moves to your past plans. You can resume it at any time.',
    confirmLabel: 'End plan',
  },
  deleteConfirmation: {
    title: 'Delete this plan?',
    message:
      'Its checks and notes are deleted for good. The tattoo and its photos stay.',
    confirmLabel: 'Delete plan',
  },
  editor: {
    editTitle: 'Edit plan',
    start: 'Start plan',
    started: 'Plan started',
    piece: 'Tattoo',
    newPiece: 'A new tattoo',
    replacesPlan: 'This tattoo’s earlier plan will be archived.',
    pieceTitle: 'Name of the tattoo',
    pieceTitlePlaceholder: 'Fern forearm',
    pieceTitleRequired: 'Give the tattoo a name.',
    noClientHint:
      'Without a client this is your own plan, with daily reminders.',
    template: 'Plan',
    formatTemplateSummary: (lastDayIndex: number): string =>
      `Stipple’s default routine, up to day ${lastDayIndex}`,
    startDate: 'Start date',
    formatStartHint: (lastDate: string): string =>
      `This is day 0, usually the day of the session. The last day is ${lastDate}.`,
    formatMovedTime: (time: string): string =>
      `That is in your quiet hours, so it comes at ${time} instead.`,
    notificationsOff: 'It won’t arrive until you allow notifications.',
    dressing: 'Film dressing',
    formatDressing: (dayCount?: number): string =>
      dayCount ? `Leave on for ${formatCount(dayCount, 'day')}` : 'No film',
    own: {
      reminder: 'Daily reminder',
      reminderHint: 'Comes only on days with steps left to check.',
      dressingHint:
        'Go by what your artist said. Washing and moisturising wait until it is off.',
      instructions: {
        label: 'Your artist’s instructions',
        placeholder: 'Type or paste what they told you',
        hint: 'Optional. Pinned above the steps, because they come first.',
      },
    },
    client: {
      reminder: 'Check-in reminder',
      reminderHint: 'Comes once, on the last day of the plan.',
      dressingHint: 'Washing and moisturising wait until it is off.',
      instructions: {
        label: 'Instructions for this client',
        placeholder: 'Anything particular to this tattoo',
        hint: 'Optional. Sent after the instructions you saved in Settings.',
      },
    },
  },
  note: {
    formatTitle: (dayIndex: number): string => `Note for day ${dayIndex}`,
    placeholder: 'How does the tattoo look and feel?',
    formatHint: (date: string): string =>
      `For ${date}. Notes are never part of a message or a reminder.`,
  },
};
