import type { ReactNode } from 'react';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useAppState } from '../store/storeContext';
import { TabNavigator } from './TabNavigator';

/** The bottom of the stack in every state, so that restore and import can open above any of them. */
export const HomeScreen = (): ReactNode => {
  const loadStatus = useAppState(state => state.loadStatus);
  const isOnboarded = useAppState(state => state.data.settings.onboarded);
  useIncomingFiles();

  if (loadStatus === 'unreadable' || loadStatus === 'newerFormat') {
    return <RecoveryScreen cause={loadStatus} />;
  }
  return isOnboarded ? <TabNavigator /> : <WelcomeScreen />;
};
