import { addMinutes, compareTimes } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import { findById } from '../common/records';
import { MAX_DURATION_MIN, type Appointment } from '../entities/appointment';
import type { Client } from '../entities/client';
import type { Instant, TimeRange } from '../entities/time';

export type TimeSlot = Pick<Appointment, 'startAt' | 'durationMin'>;

export function isOpen({ status }: Appointment): boolean {
  return status === 'planned' || status === 'rescheduled';
}

export function getEndAt({ startAt, durationMin }: TimeSlot): Instant {
  return addMinutes(startAt, durationMin);
}

export function isUpcoming(appointment: Appointment, now: Instant): boolean {
  return (
    isOpen(appointment) &&
    (appointment.startAt > now || getEndAt(appointment) > now)
  );
}

export function isAwaitingOutcome(
  appointment: Appointment,
  now: Instant,
): boolean {
  return isOpen(appointment) && !isUpcoming(appointment, now);
}

export function sortByStart(
  appointments: readonly Appointment[],
): Appointment[] {
  return appointments
    .slice()
    .sort((first, second) => compareTimes(first.startAt, second.startAt));
}

/** Returns the planned and rescheduled appointments, earliest first. */
export const getOpenAppointments = memoizeByReference(
  (appointments: readonly Appointment[]): readonly Appointment[] =>
    sortByStart(appointments.filter(isOpen)),
);

/** Returns the appointments of any status that start in `range`, earliest first. */
export function getAppointmentsInRange(
  appointments: readonly Appointment[],
  range: TimeRange,
): Appointment[] {
  return sortByStart(
    appointments.filter(
      ({ startAt }) => startAt >= range.startAt && startAt < range.endAt,
    ),
  );
}

export function findOverlaps(
  appointments: readonly Appointment[],
  slot: TimeSlot,
  excludedId?: string,
): Appointment[] {
  const endAt = getEndAt(slot);
  const earliestStartAt = addMinutes(slot.startAt, -MAX_DURATION_MIN);
  return getAppointmentsInRange(getOpenAppointments(appointments), {
    startAt: earliestStartAt,
    endAt,
  }).filter(other => other.id !== excludedId && getEndAt(other) > slot.startAt);
}

/** Returns the linked client's current name, or else the typed `counterpartName`. */
export function getCounterpartName(
  appointment: Appointment,
  clients: readonly Client[],
): string | undefined {
  return (
    findById(clients, appointment.clientId)?.name ?? appointment.counterpartName
  );
}
