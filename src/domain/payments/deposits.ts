import { isOpen } from '../appointments/appointmentQueries';
import type { Appointment, Payment } from '../entities/appointment';

export function hasPayment({
  priceMinorUnits,
  depositMinorUnits,
}: Payment): boolean {
  return priceMinorUnits !== undefined || depositMinorUnits !== undefined;
}

export function hasDepositDue(appointment: Appointment): boolean {
  return isOpen(appointment) && appointment.depositStatus === 'due';
}
