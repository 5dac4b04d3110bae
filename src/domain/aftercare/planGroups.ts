import { addDays } from '../common/dates';
import { findById } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { CalendarDate } from '../entities/time';
import {
  getPlansEndingFrom,
  hasActivePlan,
  isClientPlan,
  sortLatestFirst,
} from './planQueries';

/** Days after its last day during which a finished plan still invites a healed photo. */
const INVITATION_DAY_COUNT = 28;

/** Each plan is in one group, and each group is sorted latest first. */
export interface PlanGroups {
  /** The user's own active plans, then recently finished ones whose piece is not marked healed. */
  ownPlans: AftercarePlan[];
  /** Clients' active plans, until their last day has passed. */
  clientPlans: AftercarePlan[];
  pastPlans: AftercarePlan[];
}

export function groupPlans(
  { plans, pieces }: Pick<AppData, 'plans' | 'pieces'>,
  templates: readonly AftercareTemplate[],
  today: CalendarDate,
): PlanGroups {
  const sortedPlans = sortLatestFirst(plans);
  const activePlans = sortedPlans.filter(plan => plan.state === 'active');
  const recentlyFinishedPlans = getPlansEndingFrom(
    sortedPlans,
    templates,
    addDays(today, -INVITATION_DAY_COUNT),
  ).filter(
    ({ state, pieceId }) =>
      state === 'finished' &&
      findById(pieces, pieceId)?.healedAt === undefined &&
      !hasActivePlan(plans, pieceId),
  );

  const ownPlans = [...activePlans, ...recentlyFinishedPlans].filter(
    plan => !isClientPlan(plan, pieces),
  );
  const clientPlans = getPlansEndingFrom(activePlans, templates, today).filter(
    plan => isClientPlan(plan, pieces),
  );
  const currentPlans = new Set([...ownPlans, ...clientPlans]);
  const pastPlans = sortedPlans.filter(plan => !currentPlans.has(plan));
  return { ownPlans, clientPlans, pastPlans };
}
