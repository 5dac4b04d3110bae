import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background: ColorName; content: ColorName }
> = {
  primary: { background: 'accent', content: 'textOnAccent' },
  secondary: { background: 'surfaceRaised', content: 'textPrimary' },
  destructive: { background: 'error', content: 'textOnAccent' },
  text: { background: 'transparent', content: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactNode => {
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant !== 'text' && styles.filled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} color={content} />}
      <AppText
        variant="button"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.controlGap,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  filled: { minHeight: sizes.control },
  label: { flexShrink: 1 },
});
