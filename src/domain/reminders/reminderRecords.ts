import { createId } from '../common/createId';
import type { PlannedReminder, Reminder } from '../entities/reminder';
import type { Instant } from '../entities/time';

/** iOS silently drops pending notifications beyond 64. */
export const MAX_PENDING_REMINDER_COUNT = 50;

const MAX_ENDED_RECORD_COUNT = 50;

export function getNotificationId({
  kind,
  targetId,
  fireAt,
}: PlannedReminder): string {
  return `${kind}/${targetId}/${fireAt}`;
}

function createScheduledRecord(reminder: PlannedReminder): Reminder {
  const { kind, targetId, fireAt } = reminder;
  return {
    id: createId(),
    kind,
    targetId,
    fireAt,
    notificationId: getNotificationId(reminder),
    state: 'scheduled',
  };
}

/** Makes the `scheduled` records equal `pendingReminders`. Returns `records` itself if they already do. */
export function updateReminderRecords(
  records: readonly Reminder[],
  pendingReminders: PlannedReminder[],
  now: Instant,
): readonly Reminder[] {
  const scheduledRecords = records.filter(
    record => record.state === 'scheduled',
  );
  const scheduledIds = new Set(scheduledRecords.map(getNotificationId));
  const pendingIds = new Set(pendingReminders.map(getNotificationId));

  const addedRecords = pendingReminders
    .filter(reminder => !scheduledIds.has(getNotificationId(reminder)))
    .map(createScheduledRecord);
  const newlyEndedRecords = scheduledRecords
    .filter(record => !pendingIds.has(record.notificationId))
    .map(
      (record): Reminder => ({
        ...record,
        state: record.fireAt <= now ? 'fired' : 'cancelled',
      }),
    );
  if (addedRecords.length === 0 && newlyEndedRecords.length === 0) {
    return records;
  }

  const endedRecords = [
    ...records.filter(record => record.state !== 'scheduled'),
    ...newlyEndedRecords,
  ];
  return [
    ...endedRecords.slice(-MAX_ENDED_RECORD_COUNT),
    ...scheduledRecords.filter(record => pendingIds.has(record.notificationId)),
    ...addedRecords,
  ];
}
