import { addDays, compareTimes } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import { createGroupLookup, findById, getById } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { TattooPiece } from '../entities/gallery';
import type { CalendarDate } from '../entities/time';
import { getLastDayIndex } from './templateQueries';

export const getPiecePlans = createGroupLookup<AftercarePlan>(
  plan => plan.pieceId,
);
const getAppointmentPlans = createGroupLookup<AftercarePlan>(
  plan => plan.appointmentId,
);

/** Of two plans with the same `startDate`, the one added last comes first. */
export const sortLatestFirst = memoizeByReference(
  (plans: readonly AftercarePlan[]): readonly AftercarePlan[] =>
    plans
      .slice()
      .sort((first, second) => compareTimes(first.startDate, second.startDate))
      .reverse(),
);

export function findAppointmentPlan(
  plans: readonly AftercarePlan[],
  appointmentId: string,
): AftercarePlan | undefined {
  return getAppointmentPlans(plans, appointmentId)[0];
}

export function hasActivePlan(
  plans: readonly AftercarePlan[],
  pieceId: string,
): boolean {
  return getPiecePlans(plans, pieceId).some(plan => plan.state === 'active');
}

export function isClientPlan(
  plan: AftercarePlan,
  pieces: readonly TattooPiece[],
): boolean {
  return findById(pieces, plan.pieceId)?.clientId !== undefined;
}

/** Returns the plans of a client's pieces, latest first. */
export function getClientPlans(
  { plans, pieces }: Pick<AppData, 'plans' | 'pieces'>,
  clientId: string,
): AftercarePlan[] {
  return sortLatestFirst(plans).filter(
    plan => findById(pieces, plan.pieceId)?.clientId === clientId,
  );
}

/** Returns the plans whose last day is `date` or later, with one date calculation per template. */
export function getPlansEndingFrom(
  plans: readonly AftercarePlan[],
  templates: readonly AftercareTemplate[],
  date: CalendarDate,
): AftercarePlan[] {
  const limits = templates.map(template => ({
    id: template.id,
    minStartDate: addDays(date, -getLastDayIndex(template)),
  }));
  return plans.filter(
    plan => plan.startDate >= getById(limits, plan.templateId).minStartDate,
  );
}
