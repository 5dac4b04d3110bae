import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getCounterpartName } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { hasDepositDue } from '../../../domain/payments/deposits';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatDuration, formatTime } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import {
  APPOINTMENT_STATUS_COLORS,
  AppointmentStatusChip,
} from './AppointmentStatusChip';

/** Below this window width per font scale, the status goes beneath the title. */
const MIN_WIDTH_FOR_STATUS_COLUMN = 350;

interface AppointmentRowProps {
  appointment: Appointment;
}

export const AppointmentRow = memo(
  ({ appointment }: AppointmentRowProps): ReactNode => {
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const locale = useAppState(state => state.locale);
    const counterpartName = useAppState(state =>
      getCounterpartName(appointment, state.data.clients),
    );

    const { id, title, status } = appointment;
    const time = formatTime(appointment.startAt, locale);
    const depositMarker =
      hasDepositDue(appointment) && appointmentMessages.depositDue;
    const label = [
      title,
      time,
      counterpartName,
      appointmentMessages.statuses[status],
      depositMarker,
    ]
      .filter(Boolean)
      .join(', ');
    const hasStatusColumn = width / fontScale >= MIN_WIDTH_FOR_STATUS_COLUMN;

    const statusView = (
      <View style={hasStatusColumn ? styles.statusColumn : styles.statusRow}>
        <AppointmentStatusChip status={status} />
        {depositMarker && (
          <AppText variant="chip" color="error">
            {depositMarker}
          </AppText>
        )}
      </View>
    );

    return (
      <Touchable
        label={label}
        onPress={() =>
          navigation.navigate('AppointmentDetail', { appointmentId: id })
        }
        style={styles.row}
      >
        <View
          style={[
            styles.column,
            { width: (locale.uses24HourClock ? 50 : 72) * fontScale },
          ]}
        >
          <AppText variant="rowTitle">{time}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {formatDuration(appointment.durationMin, 'short')}
          </AppText>
        </View>
        <View
          style={[
            styles.statusBar,
            { backgroundColor: colors[APPOINTMENT_STATUS_COLORS[status]] },
          ]}
        />
        <View style={[styles.column, styles.details]}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {counterpartName !== undefined && (
            <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
              {counterpartName}
            </AppText>
          )}
          {!hasStatusColumn && statusView}
        </View>
        {hasStatusColumn && statusView}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  column: { gap: 2 },
  details: { flex: 1 },
  statusBar: {
    alignSelf: 'stretch',
    width: 3,
    marginRight: 2,
    borderRadius: 2,
  },
  statusColumn: { alignItems: 'flex-end', gap: 4 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingTop: 4,
  },
});
