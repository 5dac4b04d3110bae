import { isOpen } from '../appointments/appointmentQueries';
import {
  putAppointment,
  updateAppointment,
} from '../appointments/appointmentRecords';
import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment, AppointmentStatus } from '../entities/appointment';
import type { Instant } from '../entities/time';
import type { AppointmentFile } from './appointmentFile';
import { isOwnFile } from './matchAppointment';

/** `rescheduled` describes a move on this device, so it is not copied from `file`. */
function mergeStatus(
  existing: Appointment,
  file: AppointmentFile,
): AppointmentStatus {
  if (existing.status === 'done') {
    return 'done';
  }
  if (file.status !== 'planned' && file.status !== 'rescheduled') {
    return file.status;
  }
  if (file.startAt !== existing.startAt) {
    return 'rescheduled';
  }
  return isOpen(existing) ? existing.status : 'planned';
}

/** Appends locally edited `notes` that `file` replaces. */
function mergePrivateNotes(
  { notes, importedNotes, privateNotes }: Appointment,
  file: AppointmentFile,
): string | undefined {
  if (!notes || notes === importedNotes || notes === file.notes) {
    return privateNotes;
  }
  return privateNotes ? `${privateNotes}\n\n${notes}` : notes;
}

function getContentChanges(
  existing: Appointment,
  file: AppointmentFile,
): Partial<Appointment> {
  return {
    title: file.title,
    startAt: file.startAt,
    durationMin: file.durationMin,
    location: file.location,
    notes: file.notes,
    privateNotes: mergePrivateNotes(existing, file),
    status: mergeStatus(existing, file),
  };
}

function getSenderChanges(
  existing: Appointment,
  file: AppointmentFile,
): Partial<Appointment> {
  return {
    // After a match by title and start, the sender's next file matches by `uid`.
    uid: file.uid ?? existing.uid,
    counterpartName: file.counterpartName ?? existing.counterpartName,
    aftercareInstructions:
      file.aftercareInstructions ?? existing.aftercareInstructions,
    importedFrom: file.counterpartName,
    importedRevisionNumber: file.revisionNumber,
    importedNotes: file.notes,
  };
}

export function overwriteAppointment(
  data: AppData,
  existing: Appointment,
  file: AppointmentFile,
  now: Instant,
): AppData {
  const changes = {
    ...getContentChanges(existing, file),
    ...(isOwnFile(file, existing, data.settings)
      ? {}
      : getSenderChanges(existing, file)),
  };
  const updatedData = updateAppointment(data, existing.id, changes, now);
  const updated = getById(updatedData.appointments, existing.id);
  // A file that is sent back must not appear older than `file`.
  return putAppointment(updatedData, {
    ...updated,
    revisionNumber: Math.max(updated.revisionNumber, file.revisionNumber ?? 0),
  });
}
