import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCounterpartName } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { getDeposit } from '../../../domain/payments/deposits';
import { formatDate } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';
import { DepositCardFooter } from './DepositCardFooter';

interface DepositCardProps {
  appointment: Appointment;
}

export const DepositCard = memo(
  ({ appointment }: DepositCardProps): ReactNode => {
    const navigation = useNavigation();
    const today = useAppState(state => state.today);
    const clientName = useAppState(state =>
      getCounterpartName(appointment, state.data.clients),
    );
    const { id, title, startAt } = appointment;
    const deposit = getDeposit(appointment);
    const cardTitle = clientName ?? title;

    return (
      <Card hasPadding={false} style={styles.card}>
        <CardRow
          titleLineCount={2}
          title={cardTitle}
          subtitle={joinDetails(
            formatDate(startAt, 'short', today),
            clientName && title,
          )}
          subtitleLineCount={2}
          onPress={() =>
            navigation.navigate('AppointmentDetail', { appointmentId: id })
          }
        />
        {deposit && (
          <DepositCardFooter
            appointmentId={id}
            cardTitle={cardTitle}
            deposit={deposit}
          />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { marginTop: spacing.cardGap },
});
