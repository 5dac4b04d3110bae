import { useState, type ReactNode } from 'react';
import { getOpenAppointments } from '../../../domain/appointments/appointmentQueries';
import { hasDepositDue } from '../../../domain/payments/deposits';
import { summarizeDepositsDue } from '../../../domain/studio/depositsDue';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { List } from '../../components/common/List';
import { Screen } from '../../components/common/Screen';
import { StatisticRow } from '../../components/common/StatisticRow';
import { DepositCard } from '../../components/studio/DepositCard';
import { formatTotals } from '../../i18n/amountFormats';
import { studioMessages } from '../../i18n/studioMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

const messages = studioMessages.deposits;

export const DepositsDueScreen = ({
  navigation,
}: ScreenProps<'DepositsDue'>): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const locale = useAppState(state => state.locale);
  const { appointmentCount, totals } = summarizeDepositsDue(appointments);

  // A deposit stays listed after it is paid, so that a double tap cannot reach the next card's button.
  const [initialIds] = useState(
    () => new Set(appointments.filter(hasDepositDue).map(({ id }) => id)),
  );
  const listedAppointments = getOpenAppointments(appointments).filter(
    appointment => hasDepositDue(appointment) || initialIds.has(appointment.id),
  );

  const summaryCard = (
    <Card tone="accent" hasPadding={false}>
      <StatisticRow
        statistics={[
          {
            label: studioMessages.sessionCount,
            value: String(appointmentCount),
          },
          { label: messages.total, value: formatTotals(totals, locale) },
        ]}
      />
    </Card>
  );
  const emptyState = (
    <EmptyState illustration="fern" {...messages.empty}>
      <Button
        label={messages.backToAppointments}
        variant="secondary"
        onPress={navigation.goBack}
      />
    </EmptyState>
  );

  return (
    <Screen title={messages.title}>
      <List
        data={listedAppointments}
        ListHeaderComponent={listedAppointments.length > 0 ? summaryCard : null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <DepositCard appointment={item} />}
      />
    </Screen>
  );
};
