import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Settings } from '../entities/settings';
import type { Instant } from '../entities/time';
import type { AppointmentFile } from './appointmentFile';
import { importAppointmentFile } from './importAppointmentFile';
import { findMatchingAppointment, isOwnFile } from './matchAppointment';

const COMPARED_FIELDS = [
  'startAt',
  'status',
  'durationMin',
  'title',
  'location',
  'counterpartName',
  'notes',
  'aftercareInstructions',
] as const;

export type ComparedField = (typeof COMPARED_FIELDS)[number];

/** `alreadyImported` means that the appointment was edited after this revision was imported. */
export type MatchKind = 'identical' | 'older' | 'alreadyImported' | 'update';

export interface ImportMatch {
  kind: MatchKind;
  existing: Appointment;
  changedFields: ComparedField[];
}

export interface ImportPreview {
  /** The appointment as the import would store it. */
  appointment: Appointment;
  /** Undefined if the import would add an appointment. */
  match?: ImportMatch;
}

/** The sender's name and instructions are settings, which change without a new revision. */
function isLastImportedFile(
  file: AppointmentFile,
  existing: Appointment,
): boolean {
  return (
    file.revisionNumber === existing.importedRevisionNumber &&
    file.counterpartName === existing.importedFrom &&
    file.aftercareInstructions === existing.aftercareInstructions
  );
}

function compareRevisions(
  file: AppointmentFile,
  existing: Appointment,
  settings: Settings,
): MatchKind {
  if (file.uid !== existing.uid || file.revisionNumber === undefined) {
    return 'update';
  }
  if (isLastImportedFile(file, existing)) {
    return 'alreadyImported';
  }
  // Each device counts its own edits, so another sender's file is compared with the last imported one.
  const knownRevisionNumber = isOwnFile(file, existing, settings)
    ? existing.revisionNumber
    : existing.importedRevisionNumber ?? existing.revisionNumber;
  return file.revisionNumber < knownRevisionNumber ? 'older' : 'update';
}

/** Describes what `importAppointmentFile` does with the same arguments. */
export function previewImport(
  data: AppData,
  file: AppointmentFile,
  newId: string,
  now: Instant,
): ImportPreview {
  const existing = findMatchingAppointment(data.appointments, file);
  const { appointments } = importAppointmentFile(data, file, newId, now);
  const appointment = getById(appointments, existing?.id ?? newId);
  if (!existing) {
    return { appointment };
  }
  const changedFields = COMPARED_FIELDS.filter(
    field => appointment[field] !== existing[field],
  );
  const kind =
    changedFields.length === 0 && appointment.uid === existing.uid
      ? 'identical'
      : compareRevisions(file, existing, data.settings);
  return { appointment, match: { kind, existing, changedFields } };
}
