import { findById } from '../common/records';
import type { AppData } from '../entities/appData';
import type {
  Appointment,
  AppointmentStatus,
  Payment,
} from '../entities/appointment';
import type { Instant } from '../entities/time';
import { isOpen } from './appointmentQueries';
import { putAppointment, updateAppointment } from './appointmentRecords';

/** The fields that the user edits. */
export type AppointmentDraft = Payment &
  Pick<
    Appointment,
    | 'title'
    | 'startAt'
    | 'durationMin'
    | 'location'
    | 'counterpartName'
    | 'clientId'
    | 'ideaId'
    | 'pieceId'
    | 'notes'
    | 'privateNotes'
    | 'reminderOffsetsMin'
  >;

function getEditedStatus(
  previous: Appointment,
  draft: AppointmentDraft,
): AppointmentStatus {
  if (!isOpen(previous)) {
    return previous.status;
  }
  return draft.startAt === previous.startAt ? 'planned' : 'rescheduled';
}

/** Creates the appointment `id`, or edits it if it exists. */
export function saveAppointment(
  data: AppData,
  id: string,
  draft: AppointmentDraft,
  now: Instant,
): AppData {
  const previous = findById(data.appointments, id);
  if (previous) {
    const status = getEditedStatus(previous, draft);
    return updateAppointment(data, id, { ...draft, status }, now);
  }
  return putAppointment(data, {
    ...draft,
    id,
    uid: id,
    revisionNumber: 0,
    status: 'planned',
    remindersConfiguredAt: now,
    updatedAt: now,
  });
}
