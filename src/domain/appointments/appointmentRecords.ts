import {
  findById,
  getById,
  removeRecords,
  updateRecords,
  upsertRecord,
} from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Instant } from '../entities/time';
import { getRemindersConfiguredAt } from '../reminders/remindersConfiguredAt';
import { isOpen } from './appointmentQueries';
import { updateLinkedRecords } from './linkedRecords';

const SHARED_FIELDS = [
  'title',
  'startAt',
  'durationMin',
  'location',
  'notes',
  'status',
] as const;

/** Stores `appointment` as it is, and updates its client's no-show count and its idea's status. */
export function putAppointment(
  data: AppData,
  appointment: Appointment,
): AppData {
  const previous = findById(data.appointments, appointment.id);
  const appointments = upsertRecord(data.appointments, appointment);
  return updateLinkedRecords({ ...data, appointments }, previous, appointment);
}

/** Applies `changes`, and maintains the timestamps, the contact marks and `revisionNumber`. */
export function updateAppointment(
  data: AppData,
  id: string,
  changes: Partial<Appointment>,
  now: Instant,
): AppData {
  const previous = getById(data.appointments, id);
  const next = { ...previous, ...changes, updatedAt: now };
  const isReopened = isOpen(next) && !isOpen(previous);
  next.remindersConfiguredAt = isReopened
    ? now
    : getRemindersConfiguredAt(previous, next, now);
  if (
    next.startAt !== previous.startAt ||
    next.clientId !== previous.clientId
  ) {
    next.reminderSentAt = undefined;
    next.clientConfirmedAt = undefined;
  }
  if (SHARED_FIELDS.some(field => next[field] !== previous[field])) {
    next.revisionNumber += 1;
  }
  return putAppointment(data, next);
}

/** Keeps the appointment's piece, photos and plan, without their link to it. */
export function deleteAppointment(data: AppData, id: string): AppData {
  const remainingData = {
    ...data,
    appointments: removeRecords(
      data.appointments,
      appointment => appointment.id === id,
    ),
    pieces: updateRecords(data.pieces, piece => piece.appointmentId === id, {
      appointmentId: undefined,
    }),
    plans: updateRecords(data.plans, plan => plan.appointmentId === id, {
      appointmentId: undefined,
    }),
  };
  return updateLinkedRecords(
    remainingData,
    findById(data.appointments, id),
    undefined,
  );
}
