import type { ReactNode } from 'react';
import type { TextSettingName } from '../forms/textSettings';
import { TextSettingScreen } from '../screens/settings/TextSettingScreen';
import { NotificationRequestScreen } from '../screens/welcome/NotificationRequestScreen';
import type { Profile } from '../forms/profileForm';
import { Stack, type ScreenOptions } from './stack';

export type SettingsRoutes = {
  NotificationRequest: Profile;
  TextSetting: { name: TextSettingName };
};

export function renderSettingsScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen
        name="NotificationRequest"
        component={NotificationRequestScreen}
      />
      <Stack.Screen
        name="TextSetting"
        component={TextSettingScreen}
        options={modal}
      />
    </>
  );
}
