import { BackHandler } from 'react-native';
import type { BackButton } from '../domain/services/device';

export const backButton: BackButton = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
