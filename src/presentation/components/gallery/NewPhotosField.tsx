import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredImage } from '../../../domain/entities/image';
import { useDraftImageCleanup } from '../../hooks/useDraftImageCleanup';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { galleryMessages } from '../../i18n/galleryMessages';
import { colors, spacing } from '../../theme';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AddImagesSheet } from '../images/AddImagesSheet';
import { AddImageTile } from '../images/AddImageTile';
import { StoredImageView } from '../images/StoredImageView';

const TILE_SIZE = 81;

export const NewPhotosField = ({
  value: images,
  onChange,
}: FieldBinding<StoredImage[]>): ReactNode => {
  const trackImages = useDraftImageCleanup();
  const [isAdding, setIsAdding] = useState(false);
  const { addPhoto, editor } = galleryMessages;

  const handleAdd = (addedImages: StoredImage[]): void => {
    trackImages(addedImages);
    onChange([...images, ...addedImages]);
  };

  return (
    <Field
      label={editor.photos}
      hint={images.length > 0 ? editor.photosHint : undefined}
    >
      <View style={styles.tiles}>
        {images.map((image, index) => (
          <StoredImageView
            key={image.fileUri}
            image={image}
            style={styles.tile}
          >
            <Touchable
              label={editor.formatRemovePhoto(index + 1)}
              onPress={() => onChange(images.filter(other => other !== image))}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon icon={X} color="textPrimary" size={14} />
              </View>
            </Touchable>
          </StoredImageView>
        ))}
        <AddImageTile
          label={addPhoto}
          size={TILE_SIZE}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && (
        <AddImagesSheet
          title={addPhoto}
          onAdd={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.controlGap },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeBadge: { padding: 5, borderRadius: 12, backgroundColor: colors.scrim },
});
