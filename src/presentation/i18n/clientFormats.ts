import { getDayIndex, getLocalDate } from '../../domain/common/dates';
import type { CalendarDate, Instant } from '../../domain/entities/time';
import type { DeviceLocale } from '../../domain/services/device';
import { formatDate, formatRelativeDay, formatTime } from './dateFormats';

/** `today, 10:00`, `tomorrow, 12:00`, `Fri 18 Jun, 12:00` */
export function formatDayAndTime(
  instant: Instant,
  today: CalendarDate,
  locale: DeviceLocale,
): string {
  const date = getLocalDate(instant);
  const day =
    Math.abs(getDayIndex(today, date)) <= 1
      ? formatRelativeDay(date, today)
      : formatDate(date, 'short', today);
  return `${day}, ${formatTime(instant, locale)}`;
}

/** Returns the first character of the first and the last word of `name`. */
export function formatInitials(name: string): string {
  const [firstWord, ...otherWords] = name.split(/[\s@("“]+/).filter(Boolean);
  return [firstWord, otherWords.at(-1)]
    .map((word = '') => Array.from(word.toUpperCase())[0])
    .join('');
}
