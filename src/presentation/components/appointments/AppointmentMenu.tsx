import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { useAppointmentCommands } from '../../hooks/useAppointmentCommands';
import { commonMessages } from '../../i18n/commonMessages';
import { MenuButton } from '../common/MenuButton';

interface AppointmentMenuProps {
  appointment: Appointment;
}

export const AppointmentMenu = ({
  appointment,
}: AppointmentMenuProps): ReactNode => {
  const { editSession, deleteSession } = useAppointmentCommands(appointment);
  return (
    <MenuButton
      title={appointment.title}
      items={[
        { icon: Pencil, title: commonMessages.edit, onPress: editSession },
        {
          icon: Trash,
          title: commonMessages.delete,
          isDestructive: true,
          onPress: deleteSession,
        },
      ]}
    />
  );
};
