import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { isAwaitingOutcome } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { useAppointmentCommands } from '../../hooks/useAppointmentCommands';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { useAppState } from '../../store/storeContext';
import { Banner } from '../common/Banner';

interface AppointmentPromptProps {
  appointment: Appointment;
}

/** Asks for the outcome of an ended session, or for the confirmation of a moved one. */
export const AppointmentPrompt = ({
  appointment,
}: AppointmentPromptProps): ReactNode => {
  const now = useAppState(state => state.now);
  const { confirmAppointment } = useAppointmentCommands(appointment);
  const messages = appointmentMessages.detail;

  if (isAwaitingOutcome(appointment, now)) {
    return <Banner icon={CircleQuestionMark} {...messages.awaitingOutcome} />;
  }
  if (appointment.status === 'rescheduled') {
    return (
      <Banner
        icon={CalendarClock}
        {...messages.rescheduled}
        action={{ label: messages.confirm, onPress: confirmAppointment }}
      />
    );
  }
  return null;
};
