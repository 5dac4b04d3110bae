import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The indicator inside a checkbox or a radio option. */
export const CheckMark = ({ isChecked }: CheckMarkProps): ReactNode => (
  <View style={[styles.circle, isChecked && styles.checked]}>
    {isChecked && <Icon icon={Check} color="textOnAccent" size={16} />}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
