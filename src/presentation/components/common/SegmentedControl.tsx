import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';
import type { Option } from './OptionChips';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value,>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => (
  <View role="radiogroup" style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="option"
              color={isSelected ? 'textOnAccent' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.accent },
});
