import type { Instant } from './time';

export const APPOINTMENT_STATUSES = [
  'planned',
  'rescheduled',
  'done',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];
export type FinalStatus = Exclude<AppointmentStatus, 'planned' | 'rescheduled'>;

export const DEPOSIT_STATUSES = [
  'due',
  'paid',
  'forfeited',
  'refunded',
] as const;
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 720;
export const REMINDER_OFFSETS_MIN = [10080, 1440, 180, 60];

export interface Payment {
  priceMinorUnits?: number;
  depositMinorUnits?: number;
  depositStatus?: DepositStatus;
  currencyCode?: string;
}

export interface Appointment extends Payment {
  id: string;
  title: string;
  startAt: Instant;
  durationMin: number;
  location?: string;
  counterpartName?: string;
  clientId?: string;
  ideaId?: string;
  pieceId?: string;
  /** Included in shared files, unlike `privateNotes`. */
  notes?: string;
  privateNotes?: string;
  status: AppointmentStatus;
  reminderOffsetsMin: number[];
  /** Last change of `startAt` or `reminderOffsetsMin`, or the last reopening. */
  remindersConfiguredAt: Instant;
  completedPreparationKeys?: string[];
  reminderSentAt?: Instant;
  clientConfirmedAt?: Instant;
  /** Identifies the appointment across devices, in appointment and calendar files. */
  uid: string;
  /** Increases when a field that is included in shared files changes. */
  revisionNumber: number;
  /** Name of the sender of the imported appointment file. */
  importedFrom?: string;
  /** `revisionNumber` of the last imported file; local edits do not change it. */
  importedRevisionNumber?: number;
  /** `notes` of the last imported file; a difference from `notes` is a local edit. */
  importedNotes?: string;
  /** The artist's instructions from the imported appointment file. */
  aftercareInstructions?: string;
  updatedAt: Instant;
}
