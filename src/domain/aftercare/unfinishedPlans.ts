import { getById, updateRecords } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { TattooPiece } from '../entities/gallery';
import type { CalendarDate } from '../entities/time';
import { getPlanPhase } from './planOverview';
import { getPiecePlans } from './planQueries';

/** Returns the plans of `piece` that a new or resumed plan replaces. */
export function getUnfinishedPlans(
  plans: readonly AftercarePlan[],
  templates: readonly AftercareTemplate[],
  piece: TattooPiece,
  today: CalendarDate,
): AftercarePlan[] {
  return getPiecePlans(plans, piece.id).filter(plan => {
    const template = getById(templates, plan.templateId);
    const phase = getPlanPhase({ plan, piece, template }, today);
    return phase !== 'finished' && phase !== 'archived';
  });
}

export function archiveUnfinishedPlans(
  plans: readonly AftercarePlan[],
  templates: readonly AftercareTemplate[],
  piece: TattooPiece,
  today: CalendarDate,
): readonly AftercarePlan[] {
  const unfinishedPlans = getUnfinishedPlans(plans, templates, piece, today);
  return updateRecords(plans, plan => unfinishedPlans.includes(plan), {
    state: 'archived',
  });
}
