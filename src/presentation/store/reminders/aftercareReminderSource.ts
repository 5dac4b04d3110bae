import type { ReminderSource } from './reminderSource';

export const aftercareReminderSource: ReminderSource = {
  getReminders: () => [],
  getText: () => ({ title: '', body: '' }),
};
