import { shallow } from 'zustand/shallow';
import { shareTextFile } from '../../data/files/cacheFiles';
import { NewerFormatError } from '../../data/storage/migrations';
import type { ReminderTarget } from '../../domain/entities/reminder';
import { readClock } from './appState';
import type { AppStore } from './appStore';
import { createImageActions } from './imageActions';

interface LifecycleActions {
  /** Never rejects: a failure sets `loadStatus`. */
  launchApp(): Promise<void>;
  resumeApp(): Promise<void>;
  updateClock(): void;
  hasReminderTarget(target: ReminderTarget): boolean;
  shareRawData(): Promise<void>;
}

export function createLifecycleActions(store: AppStore): LifecycleActions {
  const { state, services, repository, rebuildReminders } = store;
  const { clock, deviceSettings, fileStore, logger } = services;
  const { deleteOrphanedFiles } = createImageActions(store);

  return {
    async launchApp() {
      try {
        const [data] = await Promise.all([
          repository.loadData(),
          fileStore.prepareDirectories().catch(logger.logError),
          fileStore.clearCache().catch(logger.logError),
        ]);
        state.setState({ data, loadStatus: 'ready' });
      } catch (error) {
        logger.logError(error);
        state.setState({
          loadStatus:
            error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
        });
        return;
      }
      await Promise.all([
        rebuildReminders(),
        deleteOrphanedFiles().catch(logger.logError),
      ]);
    },

    resumeApp() {
      const locale = deviceSettings.getLocale();
      state.setState(previous => ({
        ...readClock(clock),
        locale: shallow(locale, previous.locale) ? previous.locale : locale,
        isTimeZoneStale: deviceSettings.isTimeZoneStale(),
      }));
      return rebuildReminders();
    },

    updateClock: () => state.setState(readClock(clock)),

    hasReminderTarget({ kind, targetId }) {
      const { appointments, plans } = state.getState().data;
      return (kind === 'session' ? appointments : plans).some(
        record => record.id === targetId,
      );
    },

    async shareRawData() {
      const text = JSON.stringify(await repository.readRawEntries());
      await shareTextFile(services, {
        fileName: 'stipple-raw-data.json',
        mimeType: 'application/json',
        text,
      });
    },
  };
}
