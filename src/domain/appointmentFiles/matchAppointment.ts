import type { Appointment } from '../entities/appointment';
import type { Settings } from '../entities/settings';
import type { AppointmentFile } from './appointmentFile';

export function findMatchingAppointment(
  appointments: readonly Appointment[],
  file: AppointmentFile,
): Appointment | undefined {
  return (
    appointments.find(({ uid }) => uid === file.uid) ??
    appointments.find(
      ({ title, startAt }) => startAt === file.startAt && title === file.title,
    )
  );
}

/** Returns true if this user shared `file` from `existing`. */
export function isOwnFile(
  file: AppointmentFile,
  existing: Appointment,
  { displayName }: Settings,
): boolean {
  return (
    file.uid === existing.uid &&
    displayName !== undefined &&
    file.counterpartName === displayName
  );
}
