import type { ReactNode } from 'react';
import type { ParseResult } from '../../data/appointmentFiles/parseAppointmentFile';
import { ImportAppointmentFileScreen } from '../screens/appointmentFiles/ImportAppointmentFileScreen';
import { ShareAppointmentFileScreen } from '../screens/appointmentFiles/ShareAppointmentFileScreen';
import { Stack, type ScreenOptions } from './stack';

export type AppointmentFileRoutes = {
  ShareAppointmentFile: { appointmentId: string };
  /** Takes the content, because the file is already deleted and has no record yet. */
  ImportAppointmentFile: { parseResult: ParseResult };
};

export function renderAppointmentFileScreens({
  modal,
}: ScreenOptions): ReactNode {
  return (
    <Stack.Group screenOptions={modal}>
      <Stack.Screen
        name="ShareAppointmentFile"
        component={ShareAppointmentFileScreen}
      />
      <Stack.Screen
        name="ImportAppointmentFile"
        component={ImportAppointmentFileScreen}
      />
    </Stack.Group>
  );
}
