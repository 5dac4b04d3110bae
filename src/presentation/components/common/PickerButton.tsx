import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { controlStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  /** Starts the accessibility label; the value follows it. */
  label: string;
  icon: LucideIcon;
  value?: string;
  placeholder?: string;
  isInvalid?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export const PickerButton = ({
  label,
  icon,
  value,
  placeholder,
  isInvalid = false,
  hasChevron = true,
  onPress,
}: PickerButtonProps): ReactNode => (
  <Touchable
    label={`${label}, ${value ?? placeholder}`}
    onPress={() => onPress()}
    style={[
      controlStyles.frame,
      styles.button,
      isInvalid && controlStyles.invalid,
    ]}
  >
    <Icon icon={icon} />
    <AppText
      color={value === undefined ? 'textPlaceholder' : 'textPrimary'}
      style={styles.value}
    >
      {value ?? placeholder}
    </AppText>
    {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
