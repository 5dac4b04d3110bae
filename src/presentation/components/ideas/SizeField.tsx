import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPARISON_SIZES_CM } from '../../../domain/ideas/sizes';
import { parseSize } from '../../forms/ideaForm';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { formatSizeComparison, sizeMessages } from '../../i18n/sizeMessages';
import { spacing } from '../../theme';
import { OptionChips } from '../common/OptionChips';
import { TextField } from '../common/TextField';

const PRESETS = ['matchbox', 'bankCard', 'hand', 'paperSheet'] as const;
const PRESET_OPTIONS = PRESETS.map(preset => ({
  value: COMPARISON_SIZES_CM[preset],
  label: sizeMessages.presets[preset],
}));

export const SizeField = (binding: FieldBinding<string>): ReactNode => {
  const sizeCm = parseSize(binding.value);
  return (
    <View style={styles.field}>
      <TextField
        label={sizeMessages.inputLabel}
        placeholder={sizeMessages.placeholder}
        hint={sizeCm === undefined ? undefined : formatSizeComparison(sizeCm)}
        inputMode="numeric"
        {...binding}
      />
      <OptionChips
        options={PRESET_OPTIONS}
        selectedValues={[sizeCm]}
        onPress={presetCm => binding.onChange(String(presetCm))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.controlGap },
});
