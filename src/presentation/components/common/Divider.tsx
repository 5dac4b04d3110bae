import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';

interface DividerProps {
  color?: ColorName;
}

export const Divider = ({ color = 'divider' }: DividerProps): ReactNode => (
  <View style={[styles.divider, { backgroundColor: colors[color] }]} />
);

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.cardPadding },
});
