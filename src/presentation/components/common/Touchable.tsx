import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a pressed state and a 44-point target. */
export const Touchable = ({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode => (
  <Pressable
    role={role}
    aria-label={label}
    {...pressableProps}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
