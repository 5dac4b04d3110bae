import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { useAppointmentCommands } from '../../hooks/useAppointmentCommands';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { StartAftercareButton } from '../aftercare/StartAftercareButton';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface AppointmentFooterProps {
  appointment: Appointment;
}

export const AppointmentFooter = ({
  appointment,
}: AppointmentFooterProps): ReactNode => {
  const { closeSession, rescheduleSession, bookNextSession } =
    useAppointmentCommands(appointment);
  const messages = appointmentMessages.detail;

  if (appointment.status === 'done') {
    return <StartAftercareButton appointment={appointment} />;
  }
  if (!isOpen(appointment)) {
    return <Button label={messages.bookNext} onPress={bookNextSession} />;
  }
  return (
    <ButtonRow>
      <Button
        label={messages.reschedule}
        variant="secondary"
        onPress={rescheduleSession}
      />
      <Button label={messages.markDone} onPress={() => closeSession('done')} />
    </ButtonRow>
  );
};
