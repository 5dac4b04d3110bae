import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNextAppointment } from '../../../domain/appointments/agenda';
import { getCounterpartName } from '../../../domain/appointments/appointmentQueries';
import { getLocalDate } from '../../../domain/common/dates';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import {
  formatDate,
  formatRelativeDay,
  formatTimeSlot,
} from '../../i18n/dateFormats';
import { joinDetails, preventWrapping } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { PreparationRow } from '../aftercare/PreparationRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Touchable } from '../common/Touchable';
import { IdeaCover } from '../ideas/IdeaCover';

export const NextSessionCard = (): ReactNode => {
  const navigation = useNavigation();
  const now = useAppState(state => state.now);
  const today = useAppState(state => state.today);
  const locale = useAppState(state => state.locale);
  const clients = useAppState(state => state.data.clients);
  const appointment = useAppState(state =>
    findNextAppointment(state.data.appointments, state.now),
  );
  if (!appointment) {
    return null;
  }

  const { id, title, startAt, ideaId } = appointment;
  const hasStarted = startAt <= now;
  const heading = hasStarted
    ? appointmentMessages.inProgress
    : joinDetails(
        appointmentMessages.nextSession,
        preventWrapping(formatRelativeDay(getLocalDate(startAt), today)),
      );
  const schedule = `${formatDate(startAt, 'short', today)}, ${formatTimeSlot(
    appointment,
    locale,
  )}`;
  const details = [
    schedule,
    getCounterpartName(appointment, clients) ?? appointment.location,
  ];

  return (
    <Card tone="accent" hasPadding={false}>
      <Touchable
        label={[heading, title, schedule].join(', ')}
        onPress={() =>
          navigation.navigate('AppointmentDetail', { appointmentId: id })
        }
        style={styles.summary}
      >
        <View style={styles.texts}>
          <AppText variant="sectionLabel" color="accent">
            {heading}
          </AppText>
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="metadata" color="textSecondary" numberOfLines={3}>
            {details.filter(Boolean).join('\n')}
          </AppText>
        </View>
        {ideaId !== undefined && <IdeaCover ideaId={ideaId} size={84} />}
      </Touchable>
      {!hasStarted && (
        <>
          <Divider color="accentBorder" />
          <PreparationRow appointment={appointment} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    padding: spacing.cardPadding,
  },
  texts: { flex: 1, gap: 4 },
});
