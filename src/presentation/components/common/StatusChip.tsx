import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';

export type ChipColor =
  | 'accent'
  | 'info'
  | 'success'
  | 'error'
  | 'textSecondary';

const TINT_ALPHA_HEX = '1A';

interface StatusChipProps {
  label: string;
  color: ChipColor;
}

export const StatusChip = ({ label, color }: StatusChipProps): ReactNode => (
  <View
    style={[
      styles.chip,
      {
        borderColor: colors[color],
        backgroundColor: colors[color] + TINT_ALPHA_HEX,
      },
    ]}
  >
    <AppText variant="chip" color={color}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    borderWidth: 1,
    borderRadius: radii.chip,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
