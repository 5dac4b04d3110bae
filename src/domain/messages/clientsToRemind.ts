import {
  getAppointmentsInRange,
  getOpenAppointments,
} from '../appointments/appointmentQueries';
import { getDayRange, getLocalDate } from '../common/dates';
import type { Appointment } from '../entities/appointment';
import type { Instant } from '../entities/time';
import { CONTACT_STATUSES, getContactStatus } from './contactStatus';

/** The number of days after today that the contact window covers. */
export const CONTACT_WINDOW_DAY_COUNT = 3;

/** Returns the open appointments with a client that start from `now` to the end of the window, ordered by contact status, then by start. */
export function getAppointmentsInContactWindow(
  appointments: readonly Appointment[],
  now: Instant,
): Appointment[] {
  const { endAt } = getDayRange(
    getLocalDate(now),
    CONTACT_WINDOW_DAY_COUNT + 1,
  );
  const clientAppointments = getAppointmentsInRange(
    getOpenAppointments(appointments),
    { startAt: now, endAt },
  ).filter(({ clientId }) => clientId !== undefined);
  return CONTACT_STATUSES.flatMap(status =>
    clientAppointments.filter(
      appointment => getContactStatus(appointment) === status,
    ),
  );
}

export function countClientsToRemind(
  appointments: readonly Appointment[],
  now: Instant,
): number {
  const clientIds = getAppointmentsInContactWindow(appointments, now)
    .filter(appointment => getContactStatus(appointment) === 'pending')
    .map(({ clientId }) => clientId);
  return new Set(clientIds).size;
}
