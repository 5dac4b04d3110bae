import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type AppointmentFileRoutes = {
  ShareAppointmentFile: { appointmentId: string };
};

export function renderAppointmentFileScreens(
  _options: ScreenOptions,
): ReactNode {
  return null;
}
