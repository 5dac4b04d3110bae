import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface PreparationRowProps {
  appointment: Appointment;
}

export const PreparationRow = (_props: PreparationRowProps): ReactNode => null;
