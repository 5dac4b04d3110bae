import type { DepositStatus } from '../../domain/entities/appointment';
import type { Deposit } from '../../domain/payments/deposits';
import { formatAmount } from '../i18n/amountFormats';
import { paymentMessages } from '../i18n/paymentMessages';
import { createPaymentActions } from '../store/paymentActions';
import { useActions, useAppState } from '../store/storeContext';
import { useRunAction } from './useRunAction';

/** Returns a command that saves the status of `deposit` and shows the result as a notice. */
export function useSetDepositStatus(
  appointmentId: string,
  deposit: Deposit,
): (status: DepositStatus) => void {
  const locale = useAppState(state => state.locale);
  const { setDepositStatus } = useActions(createPaymentActions);
  const runAction = useRunAction();
  return status =>
    runAction(() => setDepositStatus(appointmentId, status), {
      success: paymentMessages.formatDepositStatus(
        formatAmount(deposit, locale),
        status,
      ),
    });
}
