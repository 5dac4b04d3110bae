import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { useAppointmentCommands } from '../../hooks/useAppointmentCommands';
import { RecordMenu } from '../common/RecordMenu';

interface AppointmentMenuProps {
  appointment: Appointment;
}

export const AppointmentMenu = ({
  appointment,
}: AppointmentMenuProps): ReactNode => {
  const { editAppointment, deleteAppointment } =
    useAppointmentCommands(appointment);
  return (
    <RecordMenu
      title={appointment.title}
      onEdit={editAppointment}
      onDelete={deleteAppointment}
    />
  );
};
