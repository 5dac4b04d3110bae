import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionChipsProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  /** `checkbox` if several options can be selected. */
  role?: 'radio' | 'checkbox';
}

export const OptionChips = <Value,>({
  options,
  selectedValues,
  onPress,
  role = 'radio',
}: OptionChipsProps<Value>): ReactNode => (
  <View style={styles.row}>
    {options.map(({ value, label }) => {
      const isSelected = selectedValues.includes(value);
      return (
        <Touchable
          key={label}
          role={role}
          label={label}
          aria-checked={isSelected}
          onPress={() => onPress(value)}
          style={[styles.chip, isSelected && styles.selected]}
        >
          <AppText
            variant="option"
            color={isSelected ? 'accent' : 'textSecondary'}
          >
            {label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.controlGap },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radii.option,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
