import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { useAppointmentCommands } from '../../hooks/useAppointmentCommands';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';

interface AppointmentStatusRowsProps {
  appointment: Appointment;
}

/** The status changes and the follow-up that the footer has no room for. */
export const AppointmentStatusRows = ({
  appointment,
}: AppointmentStatusRowsProps): ReactNode => {
  const isArtist = useAppState(selectIsArtist);
  const { closeAppointment, reopenAppointment, bookNextAppointment } =
    useAppointmentCommands(appointment);
  const messages = appointmentMessages.detail;

  if (isOpen(appointment)) {
    return (
      <RowGroup>
        {isArtist && (
          <CardRow
            icon={UserX}
            title={messages.markNoShow}
            hasChevron={false}
            onPress={() => closeAppointment('no_show')}
          />
        )}
        <CardRow
          icon={CalendarX}
          title={messages.cancelSession}
          isDestructive
          hasChevron={false}
          onPress={() => closeAppointment('cancelled')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {appointment.status === 'done' && (
        <CardRow
          icon={CalendarPlus}
          title={messages.bookNext}
          onPress={bookNextAppointment}
        />
      )}
      <CardRow
        icon={RotateCcw}
        title={messages.reopen}
        hasChevron={false}
        onPress={reopenAppointment}
      />
    </RowGroup>
  );
};
