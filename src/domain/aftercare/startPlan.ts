import { updateAppointment } from '../appointments/appointmentRecords';
import { createId } from '../common/createId';
import { getLocalDate } from '../common/dates';
import { findById, getById, upsertRecord } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { TattooPiece } from '../entities/gallery';
import type { CalendarDate, Instant } from '../entities/time';
import { getPlanPhase } from './planOverview';
import { findAppointmentPlan, getPiecePlans } from './planQueries';
import { archiveActivePlans } from './planRecords';

export interface PlanDraft
  extends Omit<AftercarePlan, 'id' | 'pieceId' | 'state'> {
  /** Undefined creates a piece with `pieceTitle`. */
  pieceId?: string;
  pieceTitle: string;
  /** Applies to a piece that has no client yet. */
  clientId?: string;
}

function createPiece(data: AppData, draft: PlanDraft): TattooPiece {
  const appointment = findById(data.appointments, draft.appointmentId);
  return {
    id: createId(),
    title: draft.pieceTitle,
    placement: findById(data.ideas, appointment?.ideaId)?.placement,
    sessionDate: appointment
      ? getLocalDate(appointment.startAt)
      : draft.startDate,
    appointmentId: appointment?.id,
  };
}

/** Returns the plans of `piece` that a new plan replaces. */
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

/**
 * Adds the plan `id`, clears its piece's `healedAt` and archives that piece's unfinished plans.
 * Has no effect if the draft's appointment already has a plan.
 */
export function startPlan(
  data: AppData,
  templates: readonly AftercareTemplate[],
  id: string,
  draft: PlanDraft,
  now: Instant,
): AppData {
  const { appointmentId, pieceId } = draft;
  if (
    appointmentId !== undefined &&
    findAppointmentPlan(data.plans, appointmentId)
  ) {
    return data;
  }

  const piece =
    pieceId === undefined
      ? createPiece(data, draft)
      : getById(data.pieces, pieceId);
  const pieces = upsertRecord(data.pieces, {
    ...piece,
    clientId: piece.clientId ?? draft.clientId,
    healedAt: undefined,
  });
  const replacedPlans = getUnfinishedPlans(
    data.plans,
    templates,
    piece,
    getLocalDate(now),
  );
  const earlierPlans = archiveActivePlans(data.plans, piece.id);
  const plans = upsertRecord(earlierPlans, {
    id,
    pieceId: piece.id,
    appointmentId,
    templateId: draft.templateId,
    startDate: draft.startDate,
    reminderTime: draft.reminderTime,
    state: 'active',
    artistInstructions: draft.artistInstructions,
    dressingDayCount: draft.dressingDayCount,
  });

  const next = { ...data, pieces, plans };
  return appointmentId === undefined
    ? next
    : updateAppointment(next, appointmentId, { pieceId: piece.id }, now);
}
