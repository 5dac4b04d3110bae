import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { motion } from '../theme';
import type { RootStackParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export interface ScreenOptions {
  detail: NativeStackNavigationOptions;
  modal: NativeStackNavigationOptions;
}

export function getScreenOptions(isMotionReduced: boolean): ScreenOptions {
  return {
    detail: {
      headerShown: false,
      animation: isMotionReduced ? 'fade' : 'slide_from_right',
      animationDuration: motion.transitionMs,
    },
    // Not `presentation: 'modal'`: iOS would draw that above sheets, dialogs and notices.
    modal: {
      animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
      gestureEnabled: false,
    },
  };
}
