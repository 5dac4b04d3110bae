import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { useShareCalendarFile } from '../../hooks/useShareCalendarFile';
import { contactMessages } from '../../i18n/contactMessages';
import { formatDateTime } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { MenuSheet } from '../common/MenuSheet';

interface SendToClientSheetProps {
  clientName: string;
  appointment: Appointment;
  onClose: () => void;
}

export const SendToClientSheet = ({
  clientName,
  appointment: { id: appointmentId, startAt },
  onClose,
}: SendToClientSheetProps): ReactNode => {
  const navigation = useNavigation();
  const locale = useAppState(state => state.locale);
  const shareCalendarFile = useShareCalendarFile();
  const { send, titles } = contactMessages;

  return (
    <MenuSheet
      title={send.formatTitle(clientName)}
      onClose={onClose}
      items={[
        {
          title: titles.reminder,
          subtitle: formatDateTime(startAt, 'long', locale),
          icon: Send,
          hasChevron: true,
          onPress: () =>
            navigation.navigate('SessionMessage', {
              appointmentId,
              kind: 'reminder',
            }),
        },
        {
          ...send.appointmentFile,
          icon: Share,
          hasChevron: true,
          onPress: () =>
            navigation.navigate('ShareAppointmentFile', { appointmentId }),
        },
        {
          ...send.calendarFile,
          icon: CalendarPlus,
          hasChevron: true,
          onPress: () => shareCalendarFile(appointmentId),
        },
      ]}
    />
  );
};
