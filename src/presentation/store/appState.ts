import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../appServices';
import type { SuspendedEditor } from '../../data/storage/suspendedEditor';
import { getLocalDate } from '../../domain/common/dates';
import { EMPTY_APP_DATA, type AppData } from '../../domain/entities/appData';
import type { CalendarDate, Instant } from '../../domain/entities/time';
import type { Clock, DeviceLocale } from '../../domain/services/device';
import type { NotificationPermission } from '../../domain/services/reminderScheduler';

export interface AppState {
  loadStatus: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  data: AppData;
  /** Updated every minute, on every write and on return to the foreground. */
  now: Instant;
  today: CalendarDate;
  locale: DeviceLocale;
  isTimeZoneStale: boolean;
  /** Undefined until the first reminder synchronisation has read it. */
  notificationPermission?: NotificationPermission;
  canScheduleExactAlarms: boolean;
  hasReminderError: boolean;
  /** Left by the previous process, until it has been reopened. */
  suspendedEditor?: SuspendedEditor;
}

export type AppStateStore = StoreApi<AppState>;

export function readClock(clock: Clock): Pick<AppState, 'now' | 'today'> {
  const now = clock.getNow();
  return { now, today: getLocalDate(now) };
}

export function createAppState({
  clock,
  deviceSettings,
}: AppServices): AppStateStore {
  return createStore<AppState>(() => ({
    loadStatus: 'loading',
    data: EMPTY_APP_DATA,
    ...readClock(clock),
    locale: deviceSettings.getLocale(),
    isTimeZoneStale: false,
    canScheduleExactAlarms: true,
    hasReminderError: false,
  }));
}

export function selectIsArtist(state: AppState): boolean {
  return state.data.settings.role === 'artist';
}

export function selectAreRemindersOff({
  notificationPermission,
}: AppState): boolean {
  return (
    notificationPermission === 'denied' ||
    notificationPermission === 'undetermined'
  );
}
