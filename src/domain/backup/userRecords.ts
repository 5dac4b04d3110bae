import {
  COLLECTION_NAMES,
  EMPTY_APP_DATA,
  type AppData,
  type CollectionName,
} from '../entities/appData';
import { DEFAULT_SETTINGS } from '../entities/settings';

/** Reminders are derived from the other collections. */
export type UserCollectionName = Exclude<CollectionName, 'reminders'>;

export const USER_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => name !== 'reminders',
);

export function hasRecords(data: AppData): boolean {
  return USER_COLLECTION_NAMES.some(name => data[name].length > 0);
}

export function hasRecordChange(previous: AppData, next: AppData): boolean {
  return USER_COLLECTION_NAMES.some(name => next[name] !== previous[name]);
}

/** Keeps only `role` and `onboarded`. */
export function deleteAllData({ settings }: AppData): AppData {
  const { role, onboarded } = settings;
  return {
    ...EMPTY_APP_DATA,
    settings: { ...DEFAULT_SETTINGS, role, onboarded },
  };
}
