import type { AppServices } from '../../appServices';
import { deleteRemovedImageFiles } from '../../data/files/imageFiles';
import {
  createRepository,
  type Repository,
} from '../../data/storage/repository';
import { trackUnexportedChange } from '../../domain/backup/trackUnexportedChange';
import { createTaskQueue } from '../../domain/common/taskQueue';
import type { AppData } from '../../domain/entities/appData';
import type { Instant } from '../../domain/entities/time';
import { updateReminderRecords } from '../../domain/reminders/reminderRecords';
import { createAppState, readClock, type AppStateStore } from './appState';
import {
  createReminderSync,
  type ReminderSync,
} from './reminders/reminderSync';

/** A pure domain function. Returning `data` itself writes nothing. */
type DataUpdate = (data: AppData, now: Instant) => AppData;

export interface AppStore extends ReminderSync {
  state: AppStateStore;
  services: AppServices;
  repository: Repository;
  /**
   * Saves the result of `update` in one transaction, publishes it, deletes the files of
   * removed images and synchronises reminders. If it rejects, nothing has changed.
   */
  commitUpdate(update: DataUpdate): Promise<void>;
  /** Like `commitUpdate`, but overwrites all stored data, even if that is unreadable. */
  replaceData(data: AppData): Promise<void>;
}

export function createAppStore(services: AppServices): AppStore {
  const { clock, fileStore, keyValueStore, logger } = services;
  const state = createAppState(services);
  const repository = createRepository(keyValueStore);
  const enqueueWrite = createTaskQueue();

  const reminderSync = createReminderSync(services, state, pendingReminders =>
    saveUpdate((data, now) => {
      const reminders = updateReminderRecords(
        data.reminders,
        pendingReminders,
        now,
      );
      return reminders === data.reminders ? data : { ...data, reminders };
    }),
  );

  async function publishData(data: AppData): Promise<void> {
    const previous = state.getState().data;
    state.setState({ data, loadStatus: 'ready', ...readClock(clock) });
    // The write has succeeded, so a failure here must not reject. The next launch deletes the remaining files.
    await deleteRemovedImageFiles(fileStore, previous, data).catch(
      logger.logError,
    );
  }

  function saveUpdate(update: DataUpdate): Promise<void> {
    return enqueueWrite(async () => {
      const now = clock.getNow();
      const previous = state.getState().data;
      const next = trackUnexportedChange(previous, update(previous, now), now);
      if (next !== previous) {
        await repository.saveChanges(next);
        await publishData(next);
      }
    });
  }

  async function commitUpdate(update: DataUpdate): Promise<void> {
    await saveUpdate(update);
    void reminderSync.syncReminders();
  }

  async function replaceData(data: AppData): Promise<void> {
    await enqueueWrite(async () => {
      await repository.replaceData(data);
      await publishData(data);
    });
    void reminderSync.rebuildReminders();
  }

  return {
    state,
    services,
    repository,
    commitUpdate,
    replaceData,
    ...reminderSync,
  };
}
