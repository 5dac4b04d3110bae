import { shallow } from 'zustand/shallow';
import { shareTextFile } from '../../data/files/cacheFiles';
import { NewerFormatError } from '../../data/storage/migrations';
import { readSuspendedEditor } from '../../data/storage/suspendedEditor';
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
  const { clock, deviceSettings, fileStore, keyValueStore, logger } = services;
  const { deleteOrphanedFiles } = createImageActions(store);

  async function initializeState(): Promise<void> {
    const [data] = await Promise.all([
      repository.loadData(),
      fileStore.prepareDirectories().catch(logger.logError),
      fileStore.clearCache().catch(logger.logError),
    ]);
    const editor = await readSuspendedEditor(keyValueStore).catch(
      logger.logError,
    );
    state.setState({
      data,
      suspendedEditor: editor ?? undefined,
      loadStatus: 'ready',
    });

    // No record refers to a suspended editor's images yet.
    await Promise.all([
      rebuildReminders(),
      !editor && deleteOrphanedFiles().catch(logger.logError),
    ]);
  }

  return {
    launchApp: () =>
      initializeState().catch(error => {
        logger.logError(error);
        state.setState({
          loadStatus:
            error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
        });
      }),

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
