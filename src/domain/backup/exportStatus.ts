import { addMinutes } from '../common/dates';
import type { AppData } from '../entities/appData';
import type { Role } from '../entities/settings';
import type { Instant } from '../entities/time';
import { hasRecordChange, hasRecords } from './userRecords';

const DAY_MIN = 24 * 60;
const SUGGESTION_DELAYS_MIN: Record<Role, number> = {
  client: 30 * DAY_MIN,
  artist: 7 * DAY_MIN,
};

/** The app's data as it was at `exportedAt`. */
export interface Backup {
  data: AppData;
  exportedAt: Instant;
}

/** Records that the user holds `backup`. A record that has changed since then still counts as unexported. */
export function markExported(data: AppData, backup: Backup): AppData {
  return {
    ...data,
    settings: {
      ...data.settings,
      lastExportedAt: backup.exportedAt,
      firstUnexportedChangeAt: hasRecordChange(backup.data, data)
        ? backup.exportedAt
        : undefined,
      exportSuggestionDismissedAt: undefined,
    },
  };
}

/** Dismissing the suggestion postpones it by the role's delay. */
export function isExportSuggested(data: AppData, now: Instant): boolean {
  const { role, firstUnexportedChangeAt, exportSuggestionDismissedAt } =
    data.settings;
  if (!firstUnexportedChangeAt || !hasRecords(data)) {
    return false;
  }
  const delayStartAt = exportSuggestionDismissedAt ?? firstUnexportedChangeAt;
  return addMinutes(delayStartAt, SUGGESTION_DELAYS_MIN[role]) <= now;
}
