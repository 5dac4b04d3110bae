import type { AftercarePlan, AftercareStepLog } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { TattooPiece } from '../entities/gallery';
import type { CalendarDate } from '../entities/time';
import {
  getDoneRatio,
  getLastDate,
  getNearestDay,
  getOverdueSteps,
  getPlanDays,
  type DueStep,
  type PlanDay,
} from './planDays';
import { getLastDayIndex } from './templateQueries';

export type PlanPhase =
  | 'upcoming'
  | 'running'
  | 'lastDayPassed'
  | 'finished'
  | 'archived';

export interface ResolvedPlan {
  plan: AftercarePlan;
  piece: TattooPiece;
  template: AftercareTemplate;
}

export interface PlanOverview extends ResolvedPlan {
  isForClient: boolean;
  phase: PlanPhase;
  days: PlanDay[];
  /** Today, or the nearest day of the plan. */
  currentDay: PlanDay;
  overdueSteps: DueStep[];
  /** From 0 to 1: the checked steps, or the elapsed days of a client's plan. */
  progress: number;
}

/** A client's plan is finished once its last day has passed, because the artist checks no steps. */
export function getPlanPhase(
  { plan, piece, template }: ResolvedPlan,
  today: CalendarDate,
): PlanPhase {
  if (plan.state !== 'active') {
    return plan.state;
  }
  if (today > getLastDate(plan.startDate, template)) {
    return piece.clientId === undefined ? 'lastDayPassed' : 'finished';
  }
  return today < plan.startDate ? 'upcoming' : 'running';
}

export function getPlanOverview(
  resolvedPlan: ResolvedPlan,
  stepLogs: readonly AftercareStepLog[],
  today: CalendarDate,
): PlanOverview {
  const { plan, piece, template } = resolvedPlan;
  const isForClient = piece.clientId !== undefined;
  const days = getPlanDays(plan, template, stepLogs);
  const currentDay = getNearestDay(days, today);
  return {
    ...resolvedPlan,
    isForClient,
    phase: getPlanPhase(resolvedPlan, today),
    days,
    currentDay,
    overdueSteps:
      isForClient || plan.state === 'archived'
        ? []
        : getOverdueSteps(days, today),
    progress: isForClient
      ? currentDay.dayIndex / getLastDayIndex(template)
      : getDoneRatio(days),
  };
}
