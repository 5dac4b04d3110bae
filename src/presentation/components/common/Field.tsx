import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInvalidFieldRef } from '../../hooks/useScrollToFirstError';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode => {
  const viewRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <AppText variant="sectionLabel" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? <FieldMessage tone="error" text={error} /> : null}
      {hint && !error ? <FieldMessage text={hint} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.controlGap },
});

/** The frame that text inputs and picker buttons share. */
export const controlStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
