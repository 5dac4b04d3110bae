import type { ReactNode } from 'react';
import type { AppointmentPrefill } from '../../domain/appointments/newAppointmentDraft';
import type { MessageKind } from '../../domain/entities/message';
import { AppointmentDetailScreen } from '../screens/appointments/AppointmentDetailScreen';
import { AppointmentEditorScreen } from '../screens/appointments/AppointmentEditorScreen';
import { Stack, type ScreenOptions } from './stack';

export type AppointmentRoutes = {
  AppointmentDetail: {
    appointmentId: string;
    offeredMessageKind?: MessageKind;
  };
  AppointmentEditor: AppointmentPrefill & {
    appointmentId?: string;
    isRescheduling?: boolean;
  };
};

export function renderAppointmentScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen
        name="AppointmentDetail"
        component={AppointmentDetailScreen}
      />
      <Stack.Screen
        name="AppointmentEditor"
        component={AppointmentEditorScreen}
        options={modal}
      />
    </>
  );
}
