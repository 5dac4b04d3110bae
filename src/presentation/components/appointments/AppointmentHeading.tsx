import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../../domain/common/dates';
import type { Appointment } from '../../../domain/entities/appointment';
import {
  formatDate,
  formatDuration,
  formatRelativeDay,
  formatTimeSlot,
} from '../../i18n/dateFormats';
import { joinDetails, preventWrapping } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AppointmentStatusChip } from './AppointmentStatusChip';

interface AppointmentHeadingProps {
  appointment: Pick<
    Appointment,
    'title' | 'startAt' | 'durationMin' | 'status'
  >;
}

export const AppointmentHeading = ({
  appointment,
}: AppointmentHeadingProps): ReactNode => {
  const today = useAppState(state => state.today);
  const locale = useAppState(state => state.locale);
  const date = getLocalDate(appointment.startAt);
  return (
    <View style={styles.heading}>
      <View style={styles.statusRow}>
        <AppointmentStatusChip status={appointment.status} />
        <AppText variant="metadata" color="textSecondary">
          {formatRelativeDay(date, today)}
        </AppText>
      </View>
      <AppText role="heading" variant="screenTitle">
        {appointment.title}
      </AppText>
      <AppText color="textSecondary">
        {joinDetails(
          `${formatDate(date, 'long', today)}, ${formatTimeSlot(
            appointment,
            locale,
          )}`,
          preventWrapping(formatDuration(appointment.durationMin)),
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 4 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.controlGap,
    paddingBottom: 2,
  },
});
