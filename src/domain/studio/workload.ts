import moment from 'moment';
import {
  getAppointmentsInRange,
  isOpen,
} from '../appointments/appointmentQueries';
import { addDays, getDayRange } from '../common/dates';
import type { Appointment } from '../entities/appointment';
import type { CalendarDate } from '../entities/time';
import { sumByCurrency, type Amount } from '../payments/amounts';
import { getBalance } from '../payments/deposits';

const DAYS_PER_WEEK = 7;

export type WorkloadPeriod = 'today' | 'week';

export interface Workload {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The open and done appointments that start in the period, earliest first. */
  appointments: Appointment[];
  durationMin: number;
  /** The balance of the open appointments, per currency. */
  balanceTotals: Amount[];
}

function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  const dayIndex =
    (moment(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getWorkload(
  allAppointments: readonly Appointment[],
  period: WorkloadPeriod,
  today: CalendarDate,
  firstWeekday: number,
): Workload {
  const firstDate =
    period === 'week' ? getWeekStart(today, firstWeekday) : today;
  const dayCount = period === 'week' ? DAYS_PER_WEEK : 1;
  const appointments = getAppointmentsInRange(
    allAppointments,
    getDayRange(firstDate, dayCount),
  ).filter(appointment => isOpen(appointment) || appointment.status === 'done');
  return {
    firstDate,
    lastDate: addDays(firstDate, dayCount - 1),
    appointments,
    durationMin: appointments.reduce(
      (total, { durationMin }) => total + durationMin,
      0,
    ),
    balanceTotals: sumByCurrency(appointments.filter(isOpen).map(getBalance)),
  };
}
