import { updateAppointment } from '../appointments/appointmentRecords';
import { createId } from '../common/createId';
import { getLocalDate } from '../common/dates';
import { findById, getById, upsertRecord } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { TattooPiece } from '../entities/gallery';
import type { Instant } from '../entities/time';
import { findAppointmentPlan } from './planQueries';
import { archiveUnfinishedPlans } from './unfinishedPlans';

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
  const earlierPlans = archiveUnfinishedPlans(
    data.plans,
    templates,
    piece,
    getLocalDate(now),
  );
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
