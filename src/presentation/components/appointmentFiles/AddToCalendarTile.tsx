import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface AddToCalendarTileProps {
  appointment: Appointment;
}

export const AddToCalendarTile = (_props: AddToCalendarTileProps): ReactNode =>
  null;
