import type { AppServices } from '../../../appServices';
import { createTaskQueue } from '../../../domain/common/taskQueue';
import type { ReminderRequest } from '../../../domain/services/reminderScheduler';
import type { AppStateStore } from '../appState';
import { getExpectedReminders } from './expectedReminders';

/** Neither function rejects: a failure sets `hasReminderError`. */
export interface ReminderSync {
  /** Applies the difference between the pending reminders and those derived from stored data. */
  syncReminders(): Promise<void>;
  /** Cancels all reminders first, because the system can drop or shift them without notice. */
  rebuildReminders(): Promise<void>;
}

export function createReminderSync(
  { reminderScheduler, notificationCenter, clock, logger }: AppServices,
  state: AppStateStore,
  saveReminderRecords: (pendingReminders: ReminderRequest[]) => Promise<void>,
): ReminderSync {
  const enqueueSync = createTaskQueue();
  const pendingById = new Map<string, ReminderRequest>();

  function isPending({ id, title, body }: ReminderRequest): boolean {
    const pending = pendingById.get(id);
    return pending?.title === title && pending.body === body;
  }

  async function cancelUnexpectedReminders(
    expectedReminders: ReminderRequest[],
  ): Promise<void> {
    const expectedIds = new Set(expectedReminders.map(reminder => reminder.id));
    for (const id of [...pendingById.keys()]) {
      if (!expectedIds.has(id)) {
        await reminderScheduler.cancelReminder(id);
        pendingById.delete(id);
      }
    }
  }

  /** Continues after a failed reminder, and returns the number of failures. */
  async function scheduleMissingReminders(
    expectedReminders: ReminderRequest[],
  ): Promise<number> {
    let failureCount = 0;
    for (const reminder of expectedReminders.filter(
      expected => !isPending(expected),
    )) {
      try {
        if (
          (await reminderScheduler.scheduleReminder(reminder)) === 'scheduled'
        ) {
          pendingById.set(reminder.id, reminder);
        }
      } catch (error) {
        logger.logError(error);
        failureCount += 1;
      }
    }
    return failureCount;
  }

  async function applyReminders(mode: 'sync' | 'rebuild'): Promise<void> {
    const notificationPermission = await reminderScheduler.getPermission();
    const canScheduleExactAlarms =
      await notificationCenter.canScheduleExactAlarms();
    if (
      mode === 'rebuild' ||
      notificationPermission !== state.getState().notificationPermission
    ) {
      await reminderScheduler.cancelAllReminders();
      pendingById.clear();
    }
    state.setState({ notificationPermission, canScheduleExactAlarms });

    const { data, locale } = state.getState();
    const isAllowed =
      notificationPermission === 'granted' ||
      notificationPermission === 'partial';
    const expectedReminders = isAllowed
      ? getExpectedReminders(data, clock.getNow(), locale)
      : [];
    await cancelUnexpectedReminders(expectedReminders);
    const failureCount = await scheduleMissingReminders(expectedReminders);
    await saveReminderRecords([...pendingById.values()]).catch(logger.logError);
    state.setState({ hasReminderError: failureCount > 0 });
  }

  function enqueueReminders(mode: 'sync' | 'rebuild'): Promise<void> {
    // Unreadable data is not empty data, so its reminders stay pending.
    if (state.getState().loadStatus !== 'ready') {
      return Promise.resolve();
    }
    return enqueueSync(() => applyReminders(mode)).catch(error => {
      logger.logError(error);
      state.setState({ hasReminderError: true });
    });
  }

  return {
    syncReminders: () => enqueueReminders('sync'),
    rebuildReminders: () => enqueueReminders('rebuild'),
  };
}
