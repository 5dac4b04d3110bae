import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredImage } from '../../../domain/entities/image';
import { ideaMessages } from '../../i18n/ideaMessages';
import { colors, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ImageBadge } from '../images/ImageBadge';
import { StoredImageView } from '../images/StoredImageView';
import type { ReorderControls } from './ReorderableList';

export const REFERENCE_TILE_SIZE = 76;

const messages = ideaMessages.references;

interface ReferenceTileProps {
  image: StoredImage;
  controls: ReorderControls;
  onPress: () => void;
  onRemove: () => void;
}

export const ReferenceTile = ({
  image,
  controls: { index, isDragging, touchableProps },
  onPress,
  onRemove,
}: ReferenceTileProps): ReactNode => (
  <View style={styles.tile}>
    <Touchable
      label={messages.formatName(index)}
      onPress={onPress}
      {...touchableProps}
    >
      <StoredImageView
        image={image}
        style={[styles.image, isDragging && styles.dragging]}
      >
        {index === 0 && <ImageBadge label={messages.cover} />}
      </StoredImageView>
    </Touchable>
    <Touchable
      label={messages.formatRemove(index)}
      onPress={onRemove}
      style={styles.removeTarget}
    >
      <View style={styles.removeCircle}>
        <Icon icon={X} color="textPrimary" size={14} />
      </View>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  tile: { paddingTop: spacing.controlGap, paddingRight: spacing.controlGap },
  image: { width: REFERENCE_TILE_SIZE, height: REFERENCE_TILE_SIZE },
  dragging: { borderWidth: 3, borderColor: colors.accent },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: 2,
  },
  removeCircle: {
    padding: 4,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.outline,
  },
});
