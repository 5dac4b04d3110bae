import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { contactMessages } from '../../i18n/contactMessages';
import { ActionTile } from '../common/ActionTile';

interface ReminderMessageTileProps {
  appointment: Appointment;
}

export const ReminderMessageTile = ({
  appointment,
}: ReminderMessageTileProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={Send}
      label={contactMessages.prepareReminder}
      onPress={() =>
        navigation.navigate('SessionMessage', {
          appointmentId: appointment.id,
          kind: 'reminder',
        })
      }
    />
  );
};
