import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import type { AppServices } from './src/appServices';
import { ErrorBoundary } from './src/presentation/components/common/ErrorBoundary';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { createAppStore } from './src/presentation/store/appStore';
import { StoreContext } from './src/presentation/store/storeContext';

interface AppProps {
  services: AppServices;
}

export const App = ({ services }: AppProps): ReactNode => {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <StoreContext value={store}>
            <ErrorBoundary onError={services.logger.logError}>
              <RootNavigator />
            </ErrorBoundary>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
