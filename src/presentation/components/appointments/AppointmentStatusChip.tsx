import type { ReactNode } from 'react';
import type { AppointmentStatus } from '../../../domain/entities/appointment';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { StatusChip, type ChipColor } from '../common/StatusChip';

export const APPOINTMENT_STATUS_COLORS: Record<AppointmentStatus, ChipColor> = {
  planned: 'accent',
  rescheduled: 'info',
  done: 'success',
  cancelled: 'textSecondary',
  no_show: 'error',
};

interface AppointmentStatusChipProps {
  status: AppointmentStatus;
}

export const AppointmentStatusChip = ({
  status,
}: AppointmentStatusChipProps): ReactNode => (
  <StatusChip
    label={appointmentMessages.statuses[status]}
    color={APPOINTMENT_STATUS_COLORS[status]}
  />
);
