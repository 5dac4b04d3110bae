import type { CalendarDate, Instant, TimeOfDay } from './time';

export const PLAN_STATES = ['active', 'finished', 'archived'] as const;
type PlanState = (typeof PLAN_STATES)[number];

export const DEFAULT_REMINDER_TIME: TimeOfDay = '19:00';

/** The `stepKey` of the log that holds a day's note. */
export const DAY_NOTE_KEY = 'day-note';

export interface AftercarePlan {
  id: string;
  pieceId: string;
  appointmentId?: string;
  templateId: string;
  /** Day 0 of the plan. */
  startDate: CalendarDate;
  reminderTime: TimeOfDay;
  state: PlanState;
  artistInstructions?: string;
  dressingDayCount?: number;
}

/** Stored only while it has `doneAt` or `note`. */
export interface AftercareStepLog {
  id: string;
  planId: string;
  stepKey: string;
  dueDate: CalendarDate;
  doneAt?: Instant;
  note?: string;
}
