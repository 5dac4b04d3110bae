import moment from 'moment';
import type {
  CalendarDate,
  Instant,
  TimeOfDay,
  TimeRange,
} from '../entities/time';

export const MINUTE_MS = 60_000;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Orders instants or calendar dates from earliest to latest. */
export function compareTimes(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function getLocalDate(instant: Instant): CalendarDate {
  return moment(Date.parse(instant)).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant): TimeOfDay {
  return moment(Date.parse(instant)).format('HH:mm');
}

/** A `time` that daylight saving skips on `date` resolves to the following hour. */
export function combineDateAndTime(
  date: CalendarDate,
  time: TimeOfDay,
): Instant {
  return moment(`${date} ${time}`, `${DATE_FORMAT} HH:mm`).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return moment(date, DATE_FORMAT)
    .add(monthCount, 'months')
    .format(DATE_FORMAT);
}

/** Returns the number of calendar days from `startDate` to `date`; negative if `date` is earlier. */
export function getDayIndex(
  startDate: CalendarDate,
  date: CalendarDate,
): number {
  // Rounded because a day starts at 01:00 where daylight saving begins at midnight.
  return Math.round(
    moment(date, DATE_FORMAT).diff(
      moment(startDate, DATE_FORMAT),
      'days',
      true,
    ),
  );
}

/** Returns the instants that `dayCount` local days cover, from the start of `firstDate`. */
export function getDayRange(
  firstDate: CalendarDate,
  dayCount: number = 1,
): TimeRange {
  return {
    startAt: combineDateAndTime(firstDate, '00:00'),
    endAt: combineDateAndTime(addDays(firstDate, dayCount), '00:00'),
  };
}

export function getMonthRange(date: CalendarDate): TimeRange {
  const monthStart = moment(date, DATE_FORMAT).startOf('month');
  return getDayRange(monthStart.format(DATE_FORMAT), monthStart.daysInMonth());
}
