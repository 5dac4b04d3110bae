import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { getDeposit } from '../../../domain/payments/deposits';
import { getPaymentSummary } from '../../i18n/paymentSummary';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { DepositStatusSheet } from './DepositStatusSheet';

interface PaymentRowProps {
  appointment: Appointment;
}

export const PaymentRow = ({ appointment }: PaymentRowProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deposit = getDeposit(appointment);
  return (
    <>
      <CardRow
        icon={Wallet}
        {...getPaymentSummary(appointment, locale)}
        onPress={deposit ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && deposit && (
        <DepositStatusSheet
          appointmentId={appointment.id}
          deposit={deposit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
