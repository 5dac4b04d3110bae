import { putAppointment } from '../appointments/appointmentRecords';
import type { AppData } from '../entities/appData';
import type { Instant } from '../entities/time';
import type { AppointmentFile } from './appointmentFile';
import { findMatchingAppointment } from './matchAppointment';
import { overwriteAppointment } from './overwriteAppointment';

/** Overwrites the appointment that matches `file`, or creates one with `newId`. */
export function importAppointmentFile(
  data: AppData,
  file: AppointmentFile,
  newId: string,
  now: Instant,
): AppData {
  const existing = findMatchingAppointment(data.appointments, file);
  if (existing) {
    return overwriteAppointment(data, existing, file, now);
  }
  return putAppointment(data, {
    ...file,
    id: newId,
    uid: file.uid ?? newId,
    revisionNumber: file.revisionNumber ?? 0,
    // The recipient never had the earlier start, so there is no move to confirm.
    status: file.status === 'rescheduled' ? 'planned' : file.status,
    reminderOffsetsMin: data.settings.defaultOffsetsMin,
    remindersConfiguredAt: now,
    importedFrom: file.counterpartName,
    importedRevisionNumber: file.revisionNumber,
    importedNotes: file.notes,
    updatedAt: now,
  });
}
