import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + 2 * spacing.gutter;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export const AddButton = ({ label, onPress }: AddButtonProps): ReactNode => (
  <Touchable label={label} onPress={() => onPress()} style={styles.button}>
    <Icon icon={Plus} color="textOnAccent" size={26} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.scrim}`,
  },
});
