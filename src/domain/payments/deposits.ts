import { isOpen } from '../appointments/appointmentQueries';
import { updateAppointment } from '../appointments/appointmentRecords';
import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import type {
  Appointment,
  DepositStatus,
  Payment,
} from '../entities/appointment';
import type { Instant } from '../entities/time';
import type { Amount } from './amounts';

export interface Deposit extends Amount {
  status: DepositStatus;
}

export function hasPayment({
  priceMinorUnits,
  depositMinorUnits,
}: Payment): boolean {
  return priceMinorUnits !== undefined || depositMinorUnits !== undefined;
}

export function hasDepositDue(appointment: Appointment): boolean {
  return isOpen(appointment) && appointment.depositStatus === 'due';
}

export function getPrice({
  priceMinorUnits,
  currencyCode,
}: Payment): Amount | undefined {
  return priceMinorUnits !== undefined && currencyCode
    ? { minorUnits: priceMinorUnits, currencyCode }
    : undefined;
}

export function getDeposit({
  depositMinorUnits,
  depositStatus,
  currencyCode,
}: Payment): Deposit | undefined {
  return depositMinorUnits !== undefined && depositStatus && currencyCode
    ? { minorUnits: depositMinorUnits, currencyCode, status: depositStatus }
    : undefined;
}

/** Returns the price less a paid deposit; undefined without a price. */
export function getBalance(payment: Payment): Amount | undefined {
  const price = getPrice(payment);
  const deposit = getDeposit(payment);
  return price && deposit?.status === 'paid'
    ? { ...price, minorUnits: price.minorUnits - deposit.minorUnits }
    : price;
}

/** Has no effect if the appointment has no deposit, or the deposit already has `depositStatus`. */
export function setDepositStatus(
  data: AppData,
  id: string,
  depositStatus: DepositStatus,
  now: Instant,
): AppData {
  const deposit = getDeposit(getById(data.appointments, id));
  if (!deposit || deposit.status === depositStatus) {
    return data;
  }
  return updateAppointment(data, id, { depositStatus }, now);
}
