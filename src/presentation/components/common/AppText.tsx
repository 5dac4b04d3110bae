import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

/** Display text is already large; at twice its size a single word would not fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  screenTitle: 1.3,
  headline: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
    {...textProps}
    style={[
      typography[variant],
      { color: colors[color], textAlign: align },
      style,
    ]}
  />
);
