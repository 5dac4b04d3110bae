import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StoredImage } from '../../../domain/entities/image';
import { ideaMessages } from '../../i18n/ideaMessages';
import { colors } from '../../theme';
import { Touchable } from '../common/Touchable';
import { ImageBadge } from '../images/ImageBadge';
import { RemovableTile } from '../images/RemovableTile';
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
  <RemovableTile removeLabel={messages.formatRemove(index)} onRemove={onRemove}>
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
  </RemovableTile>
);

const styles = StyleSheet.create({
  image: { width: REFERENCE_TILE_SIZE, height: REFERENCE_TILE_SIZE },
  dragging: { borderWidth: 3, borderColor: colors.accent },
});
