import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { LaunchScreen } from '../screens/welcome/LaunchScreen';
import { useAppState } from '../store/storeContext';
import { colors } from '../theme';
import { renderAftercareScreens } from './aftercareScreens';
import { renderAppointmentFileScreens } from './appointmentFileScreens';
import { renderAppointmentScreens } from './appointmentScreens';
import { renderBackupScreens } from './backupScreens';
import { renderClientScreens } from './clientScreens';
import { renderGalleryScreens } from './galleryScreens';
import { HomeScreen } from './HomeScreen';
import { renderIdeaScreens } from './ideaScreens';
import { renderSettingsScreens } from './settingsScreens';
import { Stack, getScreenOptions } from './stack';
import { renderStudioScreens } from './studioScreens';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
  },
};

export const RootNavigator = (): ReactNode => {
  useAppLifecycle();
  const isLoading = useAppState(state => state.loadStatus === 'loading');
  const options = getScreenOptions(useReducedMotion());

  if (isLoading) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={options.detail}>
          <Stack.Screen name="Home" component={HomeScreen} />
          {renderAppointmentScreens(options)}
          {renderAppointmentFileScreens(options)}
          {renderClientScreens(options)}
          {renderStudioScreens(options)}
          {renderIdeaScreens(options)}
          {renderAftercareScreens(options)}
          {renderGalleryScreens(options)}
          {renderSettingsScreens(options)}
          {renderBackupScreens(options)}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
};
