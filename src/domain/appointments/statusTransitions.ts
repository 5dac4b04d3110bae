import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { DepositStatus, FinalStatus } from '../entities/appointment';
import type { Instant } from '../entities/time';
import { isOpen } from './appointmentQueries';
import { updateAppointment } from './appointmentRecords';

export interface Outcome {
  status: FinalStatus;
  /** The deposit keeps its status when this is undefined. */
  depositStatus?: DepositStatus;
}

/** Has no effect unless the appointment is `rescheduled`. */
export function confirmAppointment(
  data: AppData,
  id: string,
  now: Instant,
): AppData {
  if (getById(data.appointments, id).status !== 'rescheduled') {
    return data;
  }
  return updateAppointment(data, id, { status: 'planned' }, now);
}

/** Has no effect if the appointment already has a final status. */
export function closeAppointment(
  data: AppData,
  id: string,
  outcome: Outcome,
  now: Instant,
): AppData {
  const appointment = getById(data.appointments, id);
  if (!isOpen(appointment)) {
    return data;
  }
  const { status, depositStatus = appointment.depositStatus } = outcome;
  return updateAppointment(data, id, { status, depositStatus }, now);
}

/** Has no effect unless the appointment has a final status. */
export function reopenAppointment(
  data: AppData,
  id: string,
  now: Instant,
): AppData {
  if (isOpen(getById(data.appointments, id))) {
    return data;
  }
  return updateAppointment(data, id, { status: 'planned' }, now);
}
