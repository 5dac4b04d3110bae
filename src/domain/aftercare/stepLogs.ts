import { createId } from '../common/createId';
import { getById, removeRecords, upsertRecord } from '../common/records';
import { DAY_NOTE_KEY, type AftercareStepLog } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { CalendarDate, Instant } from '../entities/time';
import { findLog, getPlanLogs, type DueStep } from './planDays';
import { updatePlanState } from './planRecords';

/** Merges `changes` into the one log of its step and day. A log without `doneAt` and `note` is removed. */
function mergeLog(
  stepLogs: readonly AftercareStepLog[],
  changes: Omit<AftercareStepLog, 'id'>,
): readonly AftercareStepLog[] {
  const { planId, stepKey, dueDate } = changes;
  const storedLog = findLog(getPlanLogs(stepLogs, planId), stepKey, dueDate);
  const log = { id: createId(), ...storedLog, ...changes };
  return log.doneAt === undefined && log.note === undefined
    ? removeRecords(stepLogs, other => other.id === log.id)
    : upsertRecord(stepLogs, log);
}

/** Checks `steps`, or unchecks them if `doneAt` is undefined, and updates the plan's state. */
export function setStepsDoneAt(
  data: AppData,
  templates: readonly AftercareTemplate[],
  planId: string,
  steps: readonly DueStep[],
  doneAt: Instant | undefined,
): AppData {
  const stepLogs = steps.reduce(
    (logs, { key, dueDate }) =>
      mergeLog(logs, { planId, stepKey: key, dueDate, doneAt }),
    data.stepLogs,
  );
  return updatePlanState({ ...data, stepLogs }, templates, planId);
}

/** An undefined `note` removes the day's note. */
export function saveDayNote(
  data: AppData,
  planId: string,
  dueDate: CalendarDate,
  note: string | undefined,
): AppData {
  const plan = getById(data.plans, planId);
  const changes = { planId: plan.id, stepKey: DAY_NOTE_KEY, dueDate, note };
  return { ...data, stepLogs: mergeLog(data.stepLogs, changes) };
}
