import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  size = sizes.headerIcon,
}: IconButtonProps): ReactNode => (
  <Touchable label={label} onPress={() => onPress()} style={styles.button}>
    <Icon icon={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
