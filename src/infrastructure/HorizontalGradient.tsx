import type { ReactNode } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { HorizontalGradientProps } from '../appServices';

export const HorizontalGradient = (
  props: HorizontalGradientProps,
): ReactNode => (
  <LinearGradient {...props} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} />
);
