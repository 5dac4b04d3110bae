import type { ReminderTarget } from '../entities/reminder';

/** The parts of the platform's notification system other than scheduling. */
export interface NotificationCenter {
  /** Also reports a press from before the subscription, such as a cold start. Returns the unsubscribe function. */
  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void;
  clearDeliveredNotifications(): Promise<void>;
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}
