import type { ReactNode } from 'react';
import { DEPOSIT_STATUSES } from '../../../domain/entities/appointment';
import type { Deposit } from '../../../domain/payments/deposits';
import { useSetDepositStatus } from '../../hooks/useSetDepositStatus';
import { formatAmount } from '../../i18n/amountFormats';
import { paymentMessages } from '../../i18n/paymentMessages';
import { useAppState } from '../../store/storeContext';
import { MenuSheet } from '../common/MenuSheet';

interface DepositStatusSheetProps {
  appointmentId: string;
  deposit: Deposit;
  onClose: () => void;
}

export const DepositStatusSheet = ({
  appointmentId,
  deposit,
  onClose,
}: DepositStatusSheetProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const setDepositStatus = useSetDepositStatus(appointmentId, deposit);
  return (
    <MenuSheet
      title={paymentMessages.formatDeposit(formatAmount(deposit, locale))}
      items={DEPOSIT_STATUSES.map(status => ({
        ...paymentMessages.depositStatuses[status],
        isSelected: status === deposit.status,
        onPress: () => setDepositStatus(status),
      }))}
      onClose={onClose}
    />
  );
};
