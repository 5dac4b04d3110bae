import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { useShareCalendarFile } from '../../hooks/useShareCalendarFile';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { ActionTile } from '../common/ActionTile';

interface AddToCalendarTileProps {
  appointment: Appointment;
}

export const AddToCalendarTile = ({
  appointment,
}: AddToCalendarTileProps): ReactNode => {
  const shareCalendarFile = useShareCalendarFile();
  return (
    <ActionTile
      icon={CalendarPlus}
      label={appointmentFileMessages.addToCalendar}
      onPress={() => shareCalendarFile(appointment.id)}
    />
  );
};
