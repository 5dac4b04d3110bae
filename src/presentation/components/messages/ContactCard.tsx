import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../../domain/entities/appointment';
import {
  getContactStatus,
  type ContactStatus,
} from '../../../domain/messages/contactStatus';
import { useClient } from '../../hooks/useClient';
import { formatDayAndTime } from '../../i18n/clientFormats';
import { contactMessages } from '../../i18n/contactMessages';
import { useAppState } from '../../store/storeContext';
import { sizes, spacing } from '../../theme';
import { ClientRow } from '../clients/ClientRow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

interface ContactCardProps {
  appointment: Appointment;
  onMark: (status: ContactStatus) => void;
}

/** An upcoming appointment with the next step towards its confirmation. */
export const ContactCard = ({
  appointment,
  onMark,
}: ContactCardProps): ReactNode => {
  const navigation = useNavigation();
  const client = useClient(appointment.clientId);
  const today = useAppState(state => state.today);
  const locale = useAppState(state => state.locale);
  const { id: appointmentId, title, startAt } = appointment;
  const status = getContactStatus(appointment);
  const isPending = status === 'pending';
  if (!client) {
    return null;
  }

  return (
    <Card hasPadding={false}>
      <ClientRow
        client={client}
        details={[
          contactMessages.list.formatStart(
            formatDayAndTime(startAt, today, locale),
          ),
          title,
        ]}
        onPress={() =>
          navigation.navigate('AppointmentDetail', { appointmentId })
        }
      />
      {status !== 'confirmed' && (
        <View style={styles.actions}>
          <Button
            label={
              isPending
                ? contactMessages.markReminded
                : contactMessages.markConfirmed
            }
            variant="secondary"
            style={styles.action}
            onPress={() => onMark(isPending ? 'reminded' : 'confirmed')}
          />
          {isPending && (
            <Button
              label={contactMessages.list.message}
              style={styles.action}
              onPress={() =>
                navigation.navigate('SessionMessage', {
                  appointmentId,
                  kind: 'reminder',
                })
              }
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.controlGap,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: spacing.cardPadding,
  },
  action: { flexGrow: 1, minHeight: sizes.touchTarget },
});
