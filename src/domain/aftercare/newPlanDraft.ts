import { sortByStart } from '../appointments/appointmentQueries';
import { containsClientName } from '../clients/containsClientName';
import { getLocalDate } from '../common/dates';
import { findById } from '../common/records';
import { DEFAULT_REMINDER_TIME } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { CalendarDate } from '../entities/time';
import {
  findLatestDoneAppointment,
  getSessionDates,
} from '../gallery/sessionDates';
import { getLastDate } from './planDays';
import { findAppointmentPlan } from './planQueries';
import type { PlanDraft } from './startPlan';

export type PlanPrefill = Pick<
  PlanDraft,
  'appointmentId' | 'pieceId' | 'clientId'
>;

/** Returns the piece's latest done appointment, unless that already has a plan. */
function findUnplannedAppointment(
  data: AppData,
  pieceId: string,
): Appointment | undefined {
  const appointment = findLatestDoneAppointment(data.appointments, pieceId);
  return appointment && !findAppointmentPlan(data.plans, appointment.id)
    ? appointment
    : undefined;
}

/** Returns the user's own latest done appointment, if it has no plan and its plan would not have ended. */
export function findAppointmentAwaitingPlan(
  data: AppData,
  template: AftercareTemplate,
  today: CalendarDate,
): Appointment | undefined {
  const appointment = sortByStart(
    data.appointments.filter(
      ({ status, clientId }) => status === 'done' && clientId === undefined,
    ),
  ).at(-1);
  return appointment &&
    !findAppointmentPlan(data.plans, appointment.id) &&
    today <= getLastDate(getLocalDate(appointment.startAt), template)
    ? appointment
    : undefined;
}

/** The portfolio shows no client's name, so a title that contains one is not taken over. */
function getDefaultPieceTitle(
  data: AppData,
  appointment: Appointment | undefined,
): string {
  const title = appointment?.title ?? '';
  const client = findById(data.clients, appointment?.clientId);
  return client && containsClientName(title, client) ? '' : title;
}

export function createPlanDraft(
  data: AppData,
  template: AftercareTemplate,
  prefill: PlanPrefill,
  today: CalendarDate,
): PlanDraft {
  const appointment =
    prefill.appointmentId !== undefined || prefill.pieceId === undefined
      ? findById(data.appointments, prefill.appointmentId)
      : findUnplannedAppointment(data, prefill.pieceId);
  const piece = findById(data.pieces, prefill.pieceId ?? appointment?.pieceId);
  const pieceDates = piece ? getSessionDates(piece, data.appointments) : [];
  const sessionDate = appointment
    ? getLocalDate(appointment.startAt)
    : pieceDates.at(-1) ?? today;
  const isRunning =
    sessionDate <= today && today <= getLastDate(sessionDate, template);

  return {
    appointmentId: appointment?.id,
    pieceId: piece?.id,
    pieceTitle: piece?.title ?? getDefaultPieceTitle(data, appointment),
    clientId: piece?.clientId ?? appointment?.clientId ?? prefill.clientId,
    templateId: template.id,
    startDate: isRunning ? sessionDate : today,
    reminderTime: DEFAULT_REMINDER_TIME,
    artistInstructions: appointment?.aftercareInstructions,
  };
}
