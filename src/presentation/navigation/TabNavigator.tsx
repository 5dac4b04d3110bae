import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useNotificationPresses } from '../hooks/useNotificationPresses';
import { useReopenSuspendedEditor } from '../hooks/useReopenSuspendedEditor';
import { AftercareScreen } from '../screens/aftercare/AftercareScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { IdeasScreen } from '../screens/ideas/IdeasScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectIsArtist } from '../store/appState';
import { useAppState } from '../store/storeContext';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export const TabNavigator = (): ReactNode => {
  const isArtist = useAppState(selectIsArtist);
  useReopenSuspendedEditor();
  useNotificationPresses();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Appointments" component={AppointmentsScreen} />
      {isArtist && <Tabs.Screen name="Clients" component={ClientsScreen} />}
      <Tabs.Screen name="Ideas" component={IdeasScreen} />
      <Tabs.Screen name="Aftercare" component={AftercareScreen} />
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};
