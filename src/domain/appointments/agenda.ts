import { getLocalDate } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import type { Appointment } from '../entities/appointment';
import type { CalendarDate, Instant, TimeRange } from '../entities/time';
import {
  getAppointmentsInRange,
  getOpenAppointments,
  isAwaitingOutcome,
  isOpen,
  isUpcoming,
  sortByStart,
} from './appointmentQueries';

type AgendaSection = 'upcoming' | 'awaitingOutcome' | 'past';

const getFinalAppointments = memoizeByReference(
  (appointments: readonly Appointment[]) =>
    sortByStart(
      appointments.filter(appointment => !isOpen(appointment)),
    ).reverse(),
);

export function getAgendaSection(
  appointment: Appointment,
  now: Instant,
): AgendaSection {
  if (!isOpen(appointment)) {
    return 'past';
  }
  return isUpcoming(appointment, now) ? 'upcoming' : 'awaitingOutcome';
}

/** Returns the upcoming appointments earliest first, then those awaiting an outcome and the final ones latest first. */
export function getAgenda(
  appointments: readonly Appointment[],
  now: Instant,
): Appointment[] {
  const openAppointments = getOpenAppointments(appointments);
  const upcoming = openAppointments.filter(appointment =>
    isUpcoming(appointment, now),
  );
  const awaitingOutcome = openAppointments.filter(appointment =>
    isAwaitingOutcome(appointment, now),
  );
  return upcoming.concat(
    awaitingOutcome.reverse(),
    getFinalAppointments(appointments),
  );
}

export function findNextAppointment(
  appointments: readonly Appointment[],
  now: Instant,
): Appointment | undefined {
  return getOpenAppointments(appointments).find(appointment =>
    isUpcoming(appointment, now),
  );
}

/** Counts the appointments that start on each local date of `range`, except cancelled ones. */
export function countAppointmentsByDate(
  appointments: readonly Appointment[],
  range: TimeRange,
): Record<CalendarDate, number> {
  const counts: Record<CalendarDate, number> = {};
  for (const { startAt, status } of getAppointmentsInRange(
    appointments,
    range,
  )) {
    if (status !== 'cancelled') {
      const date = getLocalDate(startAt);
      counts[date] = (counts[date] ?? 0) + 1;
    }
  }
  return counts;
}
