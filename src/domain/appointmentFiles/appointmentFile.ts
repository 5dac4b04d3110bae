import type { Appointment } from '../entities/appointment';
import type { Settings } from '../entities/settings';

/** The content of an appointment file. */
export interface AppointmentFile
  extends Pick<
    Appointment,
    | 'title'
    | 'startAt'
    | 'durationMin'
    | 'location'
    | 'notes'
    | 'status'
    | 'aftercareInstructions'
  > {
  /** The sender's display name. */
  counterpartName?: string;
  uid?: string;
  revisionNumber?: number;
}

/** Names each shared field, so that a field added to `Appointment` stays private. */
export function createAppointmentFile(
  appointment: Appointment,
  settings: Settings,
): AppointmentFile {
  return {
    title: appointment.title,
    startAt: appointment.startAt,
    durationMin: appointment.durationMin,
    location: appointment.location,
    counterpartName: settings.displayName,
    notes: appointment.notes,
    uid: appointment.uid,
    revisionNumber: appointment.revisionNumber,
    status: appointment.status,
    aftercareInstructions:
      settings.role === 'artist' ? settings.aftercareInstructions : undefined,
  };
}
