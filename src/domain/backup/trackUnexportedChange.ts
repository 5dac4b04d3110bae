import { COLLECTION_NAMES, type AppData } from '../entities/appData';
import type { Instant } from '../entities/time';

const USER_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => name !== 'reminders',
);

/** Sets `firstUnexportedChangeAt` if `next` is the first change of a record since the last export. */
export function trackUnexportedChange(
  previous: AppData,
  next: AppData,
  now: Instant,
): AppData {
  const hasChange = USER_COLLECTION_NAMES.some(
    name => next[name] !== previous[name],
  );
  const hasRecords = USER_COLLECTION_NAMES.some(name => next[name].length > 0);
  if (next.settings.firstUnexportedChangeAt || !hasChange || !hasRecords) {
    return next;
  }
  return {
    ...next,
    settings: { ...next.settings, firstUnexportedChangeAt: now },
  };
}
