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

export const StudioSummaryCard = (): ReactNode => {
  const navigation = useNavigation();
  const locale = useAppState(state => state.locale);
  const depositsDue = useAppState(state =>
    summarizeDepositsDue(state.data.appointments),
  );
  const todayWorkload = useWorkload('today');
  const weekWorkload = useWorkload('week');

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
      value: formatTotals(depositsDue.totals, locale),
      onPress: () => navigation.navigate('DepositsDue'),
    },
  ];

  return (
    <Card hasPadding={false}>
      <StatisticRow statistics={statistics} />
      <ClientsToRemindRow />
    </Card>
  );
};
