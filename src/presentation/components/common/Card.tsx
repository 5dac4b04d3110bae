import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  tone?: 'neutral' | 'accent' | 'error';
  /** False for content that reaches the edges, such as rows and images. */
  hasPadding?: boolean;
}

export const Card = ({
  tone = 'neutral',
  hasPadding = true,
  style,
  ...viewProps
}: CardProps): ReactNode => (
  <View
    {...viewProps}
    style={[styles.card, styles[tone], hasPadding && styles.padded, style]}
  />
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.cardPadding },
  neutral: { backgroundColor: colors.surface, borderColor: colors.divider },
  accent: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accentBorder,
  },
  error: {
    backgroundColor: colors.errorSurface,
    borderColor: colors.errorBorder,
  },
});
