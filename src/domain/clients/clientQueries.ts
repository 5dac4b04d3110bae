import { findNextAppointment } from '../appointments/agenda';
import { createGroupLookup } from '../common/records';
import type { Appointment } from '../entities/appointment';
import type { TattooPiece } from '../entities/gallery';
import type { Instant } from '../entities/time';

export const getClientAppointments = createGroupLookup<Appointment>(
  appointment => appointment.clientId,
);

export const getNoShows = createGroupLookup<Appointment>(
  ({ status, clientId }) => (status === 'no_show' ? clientId : undefined),
);

export const getClientPieces = createGroupLookup<TattooPiece>(
  piece => piece.clientId,
);

export function findNextClientAppointment(
  appointments: readonly Appointment[],
  clientId: string,
  now: Instant,
): Appointment | undefined {
  return findNextAppointment(
    getClientAppointments(appointments, clientId),
    now,
  );
}

/** Excludes cancelled appointments. */
export function countClientAppointments(
  appointments: readonly Appointment[],
  clientId: string,
): number {
  return getClientAppointments(appointments, clientId).filter(
    ({ status }) => status !== 'cancelled',
  ).length;
}

/** Returns the total `durationMin` of the client's `done` appointments. */
export function sumCompletedMinutes(
  appointments: readonly Appointment[],
  clientId: string,
): number {
  return getClientAppointments(appointments, clientId)
    .filter(({ status }) => status === 'done')
    .reduce((totalMin, { durationMin }) => totalMin + durationMin, 0);
}
