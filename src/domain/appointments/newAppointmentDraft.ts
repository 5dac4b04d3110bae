import {
  addDays,
  addMinutes,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from '../common/dates';
import { findById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { CalendarDate, Instant } from '../entities/time';
import type { AppointmentDraft } from './saveAppointment';

const DEFAULT_START_TIME = '12:00';
const DEFAULT_DURATION_MIN = 120;

export interface AppointmentPrefill {
  date?: CalendarDate;
  clientId?: string;
  ideaId?: string;
  /** The appointment that the new one follows up. */
  previousAppointmentId?: string;
}

/** Returns noon on `date`; the next full hour if that has passed; noon tomorrow without a usable `date`. */
function getDefaultStartAt(
  date: CalendarDate | undefined,
  now: Instant,
): Instant {
  const today = getLocalDate(now);
  const startAt = combineDateAndTime(
    date && date >= today ? date : addDays(today, 1),
    DEFAULT_START_TIME,
  );
  if (startAt > now) {
    return startAt;
  }
  const currentHour = `${getLocalTime(now).slice(0, 2)}:00`;
  return addMinutes(combineDateAndTime(today, currentHour), 60);
}

export function createAppointmentDraft(
  data: AppData,
  prefill: AppointmentPrefill,
  now: Instant,
): AppointmentDraft {
  const draft = {
    title: findById(data.ideas, prefill.ideaId)?.title ?? '',
    startAt: getDefaultStartAt(prefill.date, now),
    durationMin: DEFAULT_DURATION_MIN,
    reminderOffsetsMin: data.settings.defaultOffsetsMin,
    clientId: prefill.clientId,
    ideaId: prefill.ideaId,
  };
  const previous = findById(data.appointments, prefill.previousAppointmentId);
  if (!previous) {
    return draft;
  }
  const {
    title,
    durationMin,
    location,
    counterpartName,
    clientId,
    ideaId,
    pieceId,
  } = previous;
  return {
    ...draft,
    title,
    durationMin,
    location,
    counterpartName,
    clientId,
    ideaId,
    pieceId,
  };
}
