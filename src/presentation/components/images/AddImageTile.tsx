import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface AddImageTileProps {
  label: string;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export const AddImageTile = ({
  label,
  style,
  onPress,
}: AddImageTileProps): ReactNode => (
  <Touchable
    label={label}
    onPress={() => onPress()}
    style={[styles.tile, style]}
  >
    <Icon icon={Plus} />
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
});
