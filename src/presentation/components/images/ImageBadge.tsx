import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface ImageBadgeProps {
  label: string;
  side?: 'left' | 'right';
}

/** A label in a bottom corner of an image. */
export const ImageBadge = ({
  label,
  side = 'left',
}: ImageBadgeProps): ReactNode => (
  <View style={[styles.badge, styles[side]]}>
    <AppText maxFontSizeMultiplier={1.4} variant="chip">
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: spacing.controlGap,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  left: { left: spacing.controlGap },
  right: { right: spacing.controlGap },
});
