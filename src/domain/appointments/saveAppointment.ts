import { findById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment, Payment } from '../entities/appointment';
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

function hasSameOffsets(first: number[], second: number[]): boolean {
  return (
    first.length === second.length &&
    first.every(offsetMin => second.includes(offsetMin))
  );
}

/** Returns the `remindersConfiguredAt` that saving `draft` over `previous` at `now` stores. */
export function getRemindersConfiguredAt(
  previous: Appointment | undefined,
  draft: Pick<Appointment, 'startAt' | 'reminderOffsetsMin'>,
  now: Instant,
): Instant {
  const isUnchanged =
    previous?.startAt === draft.startAt &&
    hasSameOffsets(draft.reminderOffsetsMin, previous.reminderOffsetsMin);
  return isUnchanged ? previous.remindersConfiguredAt : now;
}

function getChanges(
  previous: Appointment,
  draft: AppointmentDraft,
  now: Instant,
): Partial<Appointment> {
  const changes: Partial<Appointment> = {
    ...draft,
    remindersConfiguredAt: getRemindersConfiguredAt(previous, draft, now),
  };
  const hasNewStart = draft.startAt !== previous.startAt;
  if (isOpen(previous)) {
    changes.status = hasNewStart ? 'rescheduled' : 'planned';
  }
  if (hasNewStart) {
    changes.reminderSentAt = undefined;
    changes.clientConfirmedAt = undefined;
  }
  return changes;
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
    return updateAppointment(data, id, getChanges(previous, draft, now), now);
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
