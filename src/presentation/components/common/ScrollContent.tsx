import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** The scrolling body of a screen, with the standard gutters and gaps. */
export const ScrollContent = ({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...scrollViewProps}
    contentContainerStyle={[
      contentStyles.padded,
      contentStyles.spaced,
      contentContainerStyle,
    ]}
  />
);

/** Also for the `contentContainerStyle` of lists. */
export const contentStyles = StyleSheet.create({
  padded: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: 16,
    paddingBottom: spacing.gutter,
  },
  spaced: { gap: spacing.cardGap },
});
