import { sortByStart } from '../appointments/appointmentQueries';
import { compareTimes, getDayIndex, getLocalDate } from '../common/dates';
import { createGroupLookup } from '../common/records';
import type { Appointment } from '../entities/appointment';
import type { TattooPiece } from '../entities/gallery';
import type { CalendarDate } from '../entities/time';

/** Returns the appointments of any status that link to a piece. */
const getPieceAppointments = createGroupLookup<Appointment>(
  appointment => appointment.pieceId,
);

function getDoneAppointments(
  appointments: readonly Appointment[],
  pieceId: string,
): Appointment[] {
  return getPieceAppointments(appointments, pieceId).filter(
    appointment => appointment.status === 'done',
  );
}

export function findLatestDoneAppointment(
  appointments: readonly Appointment[],
  pieceId: string,
): Appointment | undefined {
  return sortByStart(getDoneAppointments(appointments, pieceId)).at(-1);
}

/** Returns `piece.sessionDate` and the dates of its done appointments, earliest first, without repeats. */
export function getSessionDates(
  piece: TattooPiece,
  appointments: readonly Appointment[],
): CalendarDate[] {
  const dates = new Set(
    getDoneAppointments(appointments, piece.id)
      // `sessionDate` is the editable date of the appointment that created the piece.
      .filter(
        ({ id }) =>
          piece.sessionDate === undefined || id !== piece.appointmentId,
      )
      .map(appointment => getLocalDate(appointment.startAt)),
  );
  if (piece.sessionDate !== undefined) {
    dates.add(piece.sessionDate);
  }
  return [...dates].sort(compareTimes);
}

/**
 * Returns the calendar days from the latest of the sorted `sessionDates` on or before `date`.
 * It is negative before the first session, and undefined without any session.
 */
export function getHealingDayIndex(
  sessionDates: readonly CalendarDate[],
  date: CalendarDate,
): number | undefined {
  const startDate =
    sessionDates.filter(sessionDate => sessionDate <= date).at(-1) ??
    sessionDates[0];
  return startDate === undefined ? undefined : getDayIndex(startDate, date);
}
