import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Workload } from '../../../domain/studio/workload';
import { formatTotals } from '../../i18n/amountFormats';
import { formatDate, formatDuration } from '../../i18n/dateFormats';
import { studioMessages } from '../../i18n/studioMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { StatisticRow } from '../common/StatisticRow';

interface WorkloadCardProps {
  workload: Workload;
}

/** `Thursday 10 June` or `7 June – 13 June` */
function formatPeriod({ firstDate, lastDate }: Workload): string {
  return firstDate === lastDate
    ? formatDate(firstDate, 'long')
    : `${formatDate(firstDate, 'medium')} – ${formatDate(lastDate, 'medium')}`;
}

export const WorkloadCard = ({ workload }: WorkloadCardProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const { appointments, durationMin, balanceTotals } = workload;
  return (
    <Card tone="accent" hasPadding={false}>
      <AppText variant="headline" align="center" style={styles.period}>
        {formatPeriod(workload)}
      </AppText>
      <Divider color="accentBorder" />
      <StatisticRow
        statistics={[
          {
            label: studioMessages.sessionCount,
            value: String(appointments.length),
          },
          {
            label: studioMessages.duration,
            value: formatDuration(durationMin, 'short'),
          },
          {
            label: studioMessages.balance,
            value: formatTotals(balanceTotals, locale),
          },
        ]}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  period: { padding: spacing.cardPadding },
});
