import { getById, updateRecords, upsertRecord } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import { getPlanDays, isDayDone } from './planDays';

/** The fields that stay editable after a plan has started. */
export type PlanOptions = Pick<
  AftercarePlan,
  'reminderTime' | 'artistInstructions' | 'dressingDayCount'
>;

function updatePlan(
  data: AppData,
  id: string,
  changes: Partial<AftercarePlan>,
): AppData {
  const plan = { ...getById(data.plans, id), ...changes };
  return { ...data, plans: upsertRecord(data.plans, plan) };
}

/** Sets `finished` if every step is checked, and `active` otherwise. An archived plan stays archived. */
export function updatePlanState(
  data: AppData,
  templates: readonly AftercareTemplate[],
  id: string,
): AppData {
  const plan = getById(data.plans, id);
  const days = getPlanDays(
    plan,
    getById(templates, plan.templateId),
    data.stepLogs,
  );
  const state = days.every(isDayDone) ? 'finished' : 'active';
  return plan.state === 'archived' || plan.state === state
    ? data
    : updatePlan(data, id, { state });
}

export function editPlan(
  data: AppData,
  templates: readonly AftercareTemplate[],
  id: string,
  options: PlanOptions,
): AppData {
  return updatePlanState(updatePlan(data, id, options), templates, id);
}

export function archivePlan(data: AppData, id: string): AppData {
  return updatePlan(data, id, { state: 'archived' });
}

/** A piece has at most one active plan, so this precedes starting or resuming one. */
export function archiveActivePlans(
  plans: readonly AftercarePlan[],
  pieceId: string,
): readonly AftercarePlan[] {
  return updateRecords(
    plans,
    plan => plan.pieceId === pieceId && plan.state === 'active',
    { state: 'archived' },
  );
}

export function resumePlan(
  data: AppData,
  templates: readonly AftercareTemplate[],
  id: string,
): AppData {
  const { pieceId } = getById(data.plans, id);
  const plans = archiveActivePlans(data.plans, pieceId);
  return updatePlanState(
    updatePlan({ ...data, plans }, id, { state: 'active' }),
    templates,
    id,
  );
}
