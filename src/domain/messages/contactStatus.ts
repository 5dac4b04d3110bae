import { updateAppointment } from '../appointments/appointmentRecords';
import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Instant } from '../entities/time';

export const CONTACT_STATUSES = ['pending', 'reminded', 'confirmed'] as const;

/** Whether the artist has reminded the client of an appointment, and the client has confirmed it. */
export type ContactStatus = (typeof CONTACT_STATUSES)[number];

export function getContactStatus(appointment: Appointment): ContactStatus {
  if (appointment.clientConfirmedAt !== undefined) {
    return 'confirmed';
  }
  return appointment.reminderSentAt === undefined ? 'pending' : 'reminded';
}

/** Keeps an existing timestamp for as long as `status` implies it. */
export function setContactStatus(
  data: AppData,
  appointmentId: string,
  status: ContactStatus,
  now: Instant,
): AppData {
  const { reminderSentAt = now, clientConfirmedAt = now } = getById(
    data.appointments,
    appointmentId,
  );
  const changes = {
    reminderSentAt: status === 'pending' ? undefined : reminderSentAt,
    clientConfirmedAt: status === 'confirmed' ? clientConfirmedAt : undefined,
  };
  return updateAppointment(data, appointmentId, changes, now);
}
