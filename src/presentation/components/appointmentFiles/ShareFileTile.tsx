import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { ActionTile } from '../common/ActionTile';

interface ShareFileTileProps {
  appointment: Appointment;
}

export const ShareFileTile = ({
  appointment,
}: ShareFileTileProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={Share}
      label={appointmentFileMessages.share.title}
      onPress={() =>
        navigation.navigate('ShareAppointmentFile', {
          appointmentId: appointment.id,
        })
      }
    />
  );
};
