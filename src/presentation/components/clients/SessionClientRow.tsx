import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface SessionClientRowProps {
  appointment: Appointment;
}

export const SessionClientRow = (_props: SessionClientRowProps): ReactNode =>
  null;
