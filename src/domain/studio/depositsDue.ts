import { getOpenAppointments } from '../appointments/appointmentQueries';
import { memoizeByReference } from '../common/memoizeByReference';
import type { Appointment } from '../entities/appointment';
import { sumByCurrency, type Amount } from '../payments/amounts';
import { getDeposit, hasDepositDue } from '../payments/deposits';

interface DepositSummary {
  appointmentCount: number;
  totals: Amount[];
}

export const summarizeDepositsDue = memoizeByReference(
  (appointments: readonly Appointment[]): DepositSummary => {
    const deposits = getOpenAppointments(appointments)
      .filter(hasDepositDue)
      .map(getDeposit);
    return {
      appointmentCount: deposits.length,
      totals: sumByCurrency(deposits),
    };
  },
);
