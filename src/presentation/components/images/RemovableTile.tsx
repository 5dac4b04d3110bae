import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface RemovableTileProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Puts a remove button on the top right corner of a thumbnail. */
export const RemovableTile = ({
  removeLabel,
  onRemove,
  children,
}: RemovableTileProps): ReactNode => (
  <View style={styles.tile}>
    {children}
    <Touchable
      label={removeLabel}
      onPress={() => onRemove()}
      style={styles.button}
    >
      <View style={styles.circle}>
        <Icon icon={X} color="textPrimary" size={14} />
      </View>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  tile: { paddingTop: spacing.controlGap, paddingRight: spacing.controlGap },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: 2,
  },
  circle: {
    padding: 4,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.outline,
  },
});
