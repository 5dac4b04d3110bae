import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, typography } from '../../theme';

export const AppTextInput = ({
  style,
  ...inputProps
}: TextInputProps): ReactNode => (
  <TextInput
    keyboardAppearance="dark"
    placeholderTextColor={colors.textPlaceholder}
    selectionColor={colors.progressStart}
    cursorColor={colors.accent}
    {...inputProps}
    style={[styles.input, style]}
  />
);

const styles = StyleSheet.create({
  // No line height: iOS shifts the text of a single-line input that has one.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
});
