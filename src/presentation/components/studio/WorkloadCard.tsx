import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workload } from '../../../domain/studio/workload';
import { formatTotals } from '../../i18n/amountFormats';
import { appointmentMessages } from '../../i18n/appointmentMessages';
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

export const WorkloadCard = ({ workload }: WorkloadCardProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const { firstDate, lastDate, appointments, durationMin, balanceTotals } =
    workload;
  return (
    <Card tone="accent" hasPadding={false}>
      <View style={styles.heading}>
        {firstDate !== lastDate && (
          <AppText variant="sectionLabel" color="accent" align="center">
            {formatDate(firstDate, 'short')} – {formatDate(lastDate, 'short')}
          </AppText>
        )}
        <AppText variant="headline" align="center">
          {appointmentMessages.formatSessionCount(appointments.length)}
        </AppText>
      </View>
      <Divider color="accentBorder" />
      <StatisticRow
        statistics={[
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
  heading: { gap: 4, padding: spacing.cardPadding },
});
