import { getLocalDate } from '../../domain/common/dates';
import type { Instant } from '../../domain/entities/time';

/** Contains no user text, because the share sheet needs ASCII and a title can name a client. */
export function createFileName(
  startAt: Instant,
  extension: 'json' | 'ics',
): string {
  return `tattoo-appointment-${getLocalDate(startAt)}.${extension}`;
}
