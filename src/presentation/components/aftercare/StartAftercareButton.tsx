import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface StartAftercareButtonProps {
  appointment: Appointment;
}

export const StartAftercareButton = (
  _props: StartAftercareButtonProps,
): ReactNode => null;
