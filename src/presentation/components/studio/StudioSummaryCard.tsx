import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { summarizeDepositsDue } from '../../../domain/studio/depositsDue';
import { useWorkload } from '../../hooks/useWorkload';
import { formatTotals } from '../../i18n/amountFormats';
import { formatDuration } from '../../i18n/dateFormats';
import { studioMessages } from '../../i18n/studioMessages';
import { useAppState } from '../../store/storeContext';
import { Card } from '../common/Card';
import { StatisticRow, type Statistic } from '../common/StatisticRow';
import { ClientsToRemindRow } from '../messages/ClientsToRemindRow';

/** Longer text needs the smaller variant to fit a cell at a window width of 320. */
const MAX_LARGE_VALUE_LENGTH = 8;

export const StudioSummaryCard = (): ReactNode => {
  const navigation = useNavigation();
  const locale = useAppState(state => state.locale);
  const depositsDue = useAppState(state =>
    summarizeDepositsDue(state.data.appointments),
  );
  const todayWorkload = useWorkload('today');
  const weekWorkload = useWorkload('week');
  const depositText = formatTotals(depositsDue.totals, locale);
  const hasLongValue = depositText.length > MAX_LARGE_VALUE_LENGTH;

  const statistics: Statistic[] = [
    {
      label: studioMessages.periods.today.title,
      value: String(todayWorkload.appointments.length),
      onPress: () => navigation.navigate('Workload', { period: 'today' }),
    },
    {
      label: studioMessages.periods.week.title,
      value: formatDuration(weekWorkload.durationMin, 'short'),
      onPress: () => navigation.navigate('Workload', { period: 'week' }),
    },
    {
      label: studioMessages.deposits.title,
      value: depositText,
      onPress: () => navigation.navigate('DepositsDue'),
    },
  ];

  return (
    <Card hasPadding={false}>
      <StatisticRow
        statistics={statistics}
        valueVariant={hasLongValue ? 'rowTitle' : 'headerTitle'}
      />
      <ClientsToRemindRow />
    </Card>
  );
};
