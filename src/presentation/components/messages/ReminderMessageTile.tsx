import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface ReminderMessageTileProps {
  appointment: Appointment;
}

export const ReminderMessageTile = (
  _props: ReminderMessageTileProps,
): ReactNode => null;
