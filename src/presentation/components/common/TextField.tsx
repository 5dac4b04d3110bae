import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { typography } from '../../theme';
import { AppTextInput } from './AppTextInput';
import { Field, controlStyles, type FieldProps } from './Field';

interface TextFieldProps
  extends FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'multiline'
      | 'inputMode'
      | 'autoFocus'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'style'
    > {
  value: string;
  onChange: (value: string) => void;
}

export const TextField = ({
  label,
  hint,
  error,
  onChange,
  style,
  ...inputProps
}: TextFieldProps): ReactNode => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          controlStyles.frame,
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && controlStyles.focused,
          error !== undefined && controlStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: { paddingVertical: 12 },
  multiline: {
    minHeight: 112,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
