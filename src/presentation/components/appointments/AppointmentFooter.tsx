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
  const { closeAppointment, rescheduleAppointment, bookNextAppointment } =
    useAppointmentCommands(appointment);
  const messages = appointmentMessages.detail;

  if (appointment.status === 'done') {
    return <StartAftercareButton appointment={appointment} />;
  }
  if (!isOpen(appointment)) {
    return <Button label={messages.bookNext} onPress={bookNextAppointment} />;
  }
  return (
    <ButtonRow>
      <Button
        label={messages.reschedule}
        variant="secondary"
        onPress={rescheduleAppointment}
      />
      <Button
        label={messages.markDone}
        onPress={() => closeAppointment('done')}
      />
    </ButtonRow>
  );
};
