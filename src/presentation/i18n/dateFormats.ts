import moment from 'moment';
import {
  getEndAt,
  type TimeSlot,
} from '../../domain/appointments/appointmentQueries';
import { getDayIndex } from '../../domain/common/dates';
import type {
  CalendarDate,
  Instant,
  TimeOfDay,
} from '../../domain/entities/time';
import type { DeviceLocale } from '../../domain/services/device';

const DATE_PATTERNS = {
  /** `Sat` */
  weekday: 'ddd',
  /** `Sat 12 Jun` */
  short: 'ddd D MMM',
  /** `12 June` */
  medium: 'D MMMM',
  /** `Saturday 12 June` */
  long: 'dddd D MMMM',
  /** `June` */
  month: 'MMMM',
};

type DateStyle = keyof typeof DATE_PATTERNS;

const NAMED_DAYS: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};
const MAX_EXACT_DAY_COUNT = 60;

function getTimePattern(locale: DeviceLocale): string {
  return locale.uses24HourClock ? 'HH:mm' : 'h:mm A';
}

/** Appends the year if `today` is given and is in another year. */
export function formatDate(
  value: CalendarDate | Instant,
  style: DateStyle,
  today?: CalendarDate,
): string {
  const date = moment(value);
  const isOtherYear =
    today !== undefined && !today.startsWith(String(date.year()));
  return isOtherYear
    ? formatDateWithYear(value, style)
    : date.format(DATE_PATTERNS[style]);
}

export function formatDateWithYear(
  value: CalendarDate | Instant,
  style: DateStyle,
): string {
  return moment(value).format(`${DATE_PATTERNS[style]} YYYY`);
}

/** `14:00` or `2:00 PM` */
export function formatTime(instant: Instant, locale: DeviceLocale): string {
  return moment(instant).format(getTimePattern(locale));
}

export function formatTimeOfDay(time: TimeOfDay, locale: DeviceLocale): string {
  return moment.utc(time, 'HH:mm').format(getTimePattern(locale));
}

/** `Wed 10 Mar, 14:00` */
export function formatDateTime(
  instant: Instant,
  style: DateStyle,
  locale: DeviceLocale,
): string {
  return `${formatDate(instant, style)}, ${formatTime(instant, locale)}`;
}

/** `13:00–16:00` */
export function formatTimeSlot(slot: TimeSlot, locale: DeviceLocale): string {
  return `${formatTime(slot.startAt, locale)}–${formatTime(
    getEndAt(slot),
    locale,
  )}`;
}

/** `45 min`, `3 h`, and `1 h 30 min` or, in the short style, `1 h 30` */
export function formatDuration(
  durationMin: number,
  style: 'long' | 'short' = 'long',
): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (minuteCount === 0) {
    return `${hourCount} h`;
  }
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return `${hourCount} h ${minuteCount}${style === 'long' ? ' min' : ''}`;
}

/** `today`, `in 2 days`, `3 months ago` */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayIndex = getDayIndex(today, date);
  if (Math.abs(dayIndex) > MAX_EXACT_DAY_COUNT) {
    return moment(date).from(today);
  }
  return (
    NAMED_DAYS[dayIndex] ??
    (dayIndex > 0 ? `in ${dayIndex} days` : `${-dayIndex} days ago`)
  );
}
