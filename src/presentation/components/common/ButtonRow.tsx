import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';

/** Gives its children equal widths, and stacks them at large font scales. */
export const ButtonRow = ({ children }: PropsWithChildren): ReactNode => {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.controlGap },
  row: { flexDirection: 'row', gap: spacing.controlGap },
  cell: { flex: 1 },
});
