/** A UTC ISO string such as `2027-03-10T13:00:00.000Z`. String order is time order. */
export type Instant = string;

/** A local date as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A local wall time as `HH:mm`. */
export type TimeOfDay = string;

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}
