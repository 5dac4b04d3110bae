import type { Instant } from './time';

export type ReminderKind = 'session' | 'aftercare';

export interface ReminderTarget {
  kind: ReminderKind;
  /** An appointment id for `session`, a plan id for `aftercare`. */
  targetId: string;
}

/** A reminder derived from stored data, before it is given to the scheduler. */
export interface PlannedReminder extends ReminderTarget {
  fireAt: Instant;
}

export interface Reminder extends PlannedReminder {
  id: string;
  notificationId: string;
  state: 'scheduled' | 'fired' | 'cancelled';
}
