import { CONTACT_WINDOW_DAY_COUNT } from '../../domain/messages/clientsToRemind';
import { formatCount } from './textFormats';

export const contactMessages = {
  prepareReminder: 'Prepare reminder message',
  composer: {
    text: 'Message',
    textRequired: 'Write a message first.',
    hint: 'Edit it as you like before you share it.',
    share: 'Share',
    shareFailed: 'Couldn’t open sharing. Try again, or copy the message.',
    copy: 'Copy',
    copied: 'Message copied',
    copyFailed: 'Couldn’t copy the message. Try again.',
  },
  titles: {
    reminder: 'Reminder message',
    booking: 'Booking message',
    reschedule: 'Reschedule message',
    cancellation: 'Cancellation message',
  },
  offer: {
    formatTitle: (name: string): string => `Let ${name} know`,
    action: 'Prepare message',
    descriptions: {
      reminder: 'Remind them of the date, time and location.',
      booking: 'Send them the date, time and location.',
      reschedule: 'Send them the new date and time.',
      cancellation: 'Tell them that this session is cancelled.',
    },
  },
  statusTitle: 'Reminder status',
  statuses: {
    pending: 'Not reminded yet',
    reminded: 'Reminded, not confirmed',
    confirmed: 'Confirmed by client',
  },
  statusNotices: {
    pending: 'Marked as not reminded',
    reminded: 'Marked as reminded',
    confirmed: 'Marked as confirmed',
  },
  formatMarkedAt: (time: string): string => `Marked ${time}`,
  markReminded: 'Mark reminded',
  markConfirmed: 'Mark confirmed',
  list: {
    title: 'Clients to remind',
    formatClientCount: (count: number): string =>
      count === 0
        ? 'No clients to remind'
        : `${formatCount(count, 'client')} to remind`,
    formatStart: (start: string): string =>
      start.charAt(0).toUpperCase() + start.slice(1),
    message: 'Message',
    allReminded: {
      title: 'Everyone is reminded',
      message: `That covers today and the next ${CONTACT_WINDOW_DAY_COUNT} days.`,
    },
    empty: {
      title: 'No one to remind',
      message: `Clients appear here ${CONTACT_WINDOW_DAY_COUNT} days before their session.`,
    },
  },
  send: {
    open: 'Send',
    formatTitle: (name: string): string => `Send to ${name}`,
    appointmentFile: {
      title: 'Appointment file',
      subtitle: 'Opens in Stipple',
    },
    calendarFile: {
      title: 'Calendar event',
      subtitle: 'For their calendar app',
    },
  },
};
