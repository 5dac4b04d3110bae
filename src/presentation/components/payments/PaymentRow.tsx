import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface PaymentRowProps {
  appointment: Appointment;
}

export const PaymentRow = (_props: PaymentRowProps): ReactNode => null;
