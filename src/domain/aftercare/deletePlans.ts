import { removeRecords } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AppData } from '../entities/appData';

/** Deletes the matching plans and their step logs. */
export function deletePlans(
  data: AppData,
  isMatch: (plan: AftercarePlan) => boolean,
): AppData {
  const planIds = new Set(data.plans.filter(isMatch).map(plan => plan.id));
  return {
    ...data,
    plans: removeRecords(data.plans, isMatch),
    stepLogs: removeRecords(data.stepLogs, log => planIds.has(log.planId)),
  };
}
