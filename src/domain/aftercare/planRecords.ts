import { getLocalDate } from '../common/dates';
import { getById, upsertRecord } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { Instant } from '../entities/time';
import { getPlanDays, isDayDone } from './planDays';
import { archiveUnfinishedPlans } from './unfinishedPlans';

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

/** Archives the piece's other unfinished plan. */
export function resumePlan(
  data: AppData,
  templates: readonly AftercareTemplate[],
  id: string,
  now: Instant,
): AppData {
  const piece = getById(data.pieces, getById(data.plans, id).pieceId);
  const plans = archiveUnfinishedPlans(
    data.plans,
    templates,
    piece,
    getLocalDate(now),
  );
  return updatePlanState(
    updatePlan({ ...data, plans }, id, { state: 'active' }),
    templates,
    id,
  );
}
