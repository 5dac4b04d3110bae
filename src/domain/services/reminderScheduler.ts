import type { PlannedReminder } from '../entities/reminder';

/** `partial` means that the user has blocked one kind of reminder in Android's settings. */
export type NotificationPermission =
  | 'granted'
  | 'partial'
  | 'denied'
  | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
}

export interface ReminderRequest extends PlannedReminder, ReminderText {
  id: string;
}

/** `skipped` means that `fireAt` is already past. */
type ScheduleResult = 'scheduled' | 'skipped' | 'denied';

export interface ReminderScheduler {
  /** Replaces a pending reminder that has the same `id`. */
  scheduleReminder(request: ReminderRequest): Promise<ScheduleResult>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels pending reminders; delivered notifications stay visible. */
  cancelAllReminders(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
