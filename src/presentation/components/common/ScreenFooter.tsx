import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';

/** Keeps the primary action above the keyboard and the bottom safe area. */
export const ScreenFooter = ({ style, ...viewProps }: ViewProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View {...viewProps} style={[styles.footer, style]} />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.controlGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
