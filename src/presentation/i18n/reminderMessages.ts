import { formatDuration } from './dateFormats';
import { formatCount } from './textFormats';

const NAMED_OFFSETS: Record<number, string> = {
  10080: '1 week',
  1440: '1 day',
};

export const reminderMessages = {
  neutralTitle: 'Upcoming session',
  refillRequest: 'Open the app to keep your reminders coming.',
  formatSessionBody: (start: string): string => `Session on ${start}.`,
  formatOffset: (offsetMin: number): string =>
    NAMED_OFFSETS[offsetMin] ?? formatDuration(offsetMin),
  formatReminderCount: (count: number): string =>
    count === 0 ? 'No reminders' : formatCount(count, 'reminder'),
  formatMoved: (fireTime: string): string =>
    `${fireTime} (moved out of quiet hours)`,
  formatSkipped: (offsets: string): string =>
    `Skipped, too late now: ${offsets} before`,
  notificationsOff: 'They won’t arrive until you allow notifications.',
  off: {
    title: 'Reminders are off',
    partialTitle: 'Some reminders are off',
    message:
      'Allow notifications so that you don’t miss a session or an aftercare step.',
    allow: 'Allow notifications',
  },
  inexact: {
    title: 'Reminders may arrive late',
    message: 'Allow “Alarms & reminders” for Stipple to get them on time.',
    action: 'Allow exact alarms',
  },
  failed: {
    notice: 'A reminder couldn’t be set',
    title: 'Some reminders couldn’t be set',
    message:
      'Your changes are saved. Stipple tries again the next time you open it.',
  },
  staleTimeZone: {
    title: 'Your time zone changed',
    message:
      'Close Stipple fully and open it again to update times and reminders.',
  },
  settingsFailed:
    'Couldn’t reach your phone’s notification settings. Open them from the Settings app.',
};
