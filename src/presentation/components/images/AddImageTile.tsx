import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../theme';
import { Touchable } from '../common/Touchable';

interface AddImageTileProps {
  label: string;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

export const AddImageTile = ({
  label,
  style,
  onPress,
  children,
}: AddImageTileProps): ReactNode => (
  <Touchable
    label={label}
    onPress={() => onPress()}
    style={[styles.tile, style]}
  >
    {children}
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
