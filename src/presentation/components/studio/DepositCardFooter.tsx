import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Deposit } from '../../../domain/payments/deposits';
import { useSetDepositStatus } from '../../hooks/useSetDepositStatus';
import { formatAmount } from '../../i18n/amountFormats';
import { paymentMessages } from '../../i18n/paymentMessages';
import { studioMessages } from '../../i18n/studioMessages';
import { useAppState } from '../../store/storeContext';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { StatusChip } from '../common/StatusChip';
import { Touchable } from '../common/Touchable';

const messages = studioMessages.deposits;

interface DepositCardFooterProps {
  appointmentId: string;
  /** Identifies the button to screen readers. */
  cardTitle: string;
  deposit: Deposit;
}

export const DepositCardFooter = ({
  appointmentId,
  cardTitle,
  deposit,
}: DepositCardFooterProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const setDepositStatus = useSetDepositStatus(appointmentId, deposit);
  const amountText = formatAmount(deposit, locale);
  return (
    <View style={styles.footer}>
      <AppText variant="headerTitle">{amountText}</AppText>
      {deposit.status === 'due' ? (
        <Touchable
          label={messages.formatMarkPaid(amountText, cardTitle)}
          onPress={() => setDepositStatus('paid')}
          style={styles.button}
        >
          <Icon icon={Check} />
          <AppText variant="button" color="accent">
            {messages.markPaid}
          </AppText>
        </Touchable>
      ) : (
        <StatusChip
          label={paymentMessages.depositStatuses[deposit.status].title}
          color={deposit.status === 'paid' ? 'success' : 'textSecondary'}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.cardGap,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: colors.surfaceRaised,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
