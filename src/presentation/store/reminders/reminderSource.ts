import type { AppData } from '../../../domain/entities/appData';
import type { PlannedReminder } from '../../../domain/entities/reminder';
import type { Instant } from '../../../domain/entities/time';
import type { DeviceLocale } from '../../../domain/services/device';
import type { ReminderText } from '../../../domain/services/reminderScheduler';

/** Derives the reminders of one kind. Text is created only for those that are scheduled. */
export interface ReminderSource {
  getReminders(data: AppData, now: Instant): PlannedReminder[];
  /** The text shows on the lock screen: it states an absolute date, and no notes or client name. */
  getText(
    reminder: PlannedReminder,
    data: AppData,
    locale: DeviceLocale,
  ): ReminderText;
}
