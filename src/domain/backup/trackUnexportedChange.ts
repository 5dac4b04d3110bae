import type { AppData } from '../entities/appData';
import type { Instant } from '../entities/time';
import { hasRecordChange, hasRecords } from './userRecords';

/** Sets `firstUnexportedChangeAt` if `next` is the first change of a record since the last export. */
export function trackUnexportedChange(
  previous: AppData,
  next: AppData,
  now: Instant,
): AppData {
  if (
    next.settings.firstUnexportedChangeAt ||
    !hasRecordChange(previous, next) ||
    !hasRecords(next)
  ) {
    return next;
  }
  return {
    ...next,
    settings: { ...next.settings, firstUnexportedChangeAt: now },
  };
}
