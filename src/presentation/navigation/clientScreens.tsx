import type { ReactNode } from 'react';
import type { MessageKind } from '../../domain/entities/message';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientEditorScreen } from '../screens/clients/ClientEditorScreen';
import { ClientPickerScreen } from '../screens/clients/ClientPickerScreen';
import { ClientsToRemindScreen } from '../screens/messages/ClientsToRemindScreen';
import { SessionMessageScreen } from '../screens/messages/SessionMessageScreen';
import { Stack, type ScreenOptions } from './stack';

/** `callerRouteName` is the route whose `ClientField` receives the picked or created client. */
export type ClientRoutes = {
  ClientDetail: { clientId: string };
  ClientEditor: {
    clientId?: string;
    initialName?: string;
    callerRouteName?: string;
  };
  ClientPicker: { callerRouteName: string; selectedClientId?: string };
  ClientsToRemind: undefined;
  SessionMessage: { appointmentId: string; kind: MessageKind };
};

export function renderClientScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="ClientsToRemind" component={ClientsToRemindScreen} />
      <Stack.Group screenOptions={modal}>
        <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        <Stack.Screen name="ClientPicker" component={ClientPickerScreen} />
        <Stack.Screen name="SessionMessage" component={SessionMessageScreen} />
      </Stack.Group>
    </>
  );
}
