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

/** Applies `changes`, and maintains `updatedAt` and `revisionNumber`. */
export function updateAppointment(
  data: AppData,
  id: string,
  changes: Partial<Appointment>,
  now: Instant,
): AppData {
  const previous = getById(data.appointments, id);
  const next = { ...previous, ...changes, updatedAt: now };
  const hasSharedChange = SHARED_FIELDS.some(
    field => next[field] !== previous[field],
  );
  return putAppointment(data, {
    ...next,
    revisionNumber: previous.revisionNumber + (hasSharedChange ? 1 : 0),
  });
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
