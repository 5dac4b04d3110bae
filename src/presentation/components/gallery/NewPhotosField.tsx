import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredImage } from '../../../domain/entities/image';
import { useDraftImageCleanup } from '../../hooks/useDraftImageCleanup';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { galleryMessages } from '../../i18n/galleryMessages';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { AddImagesSheet } from '../images/AddImagesSheet';
import { AddImageTile } from '../images/AddImageTile';
import { RemovableTile } from '../images/RemovableTile';
import { StoredImageView } from '../images/StoredImageView';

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
          <RemovableTile
            key={image.fileUri}
            removeLabel={editor.formatRemovePhoto(index + 1)}
            onRemove={() => onChange(images.filter(other => other !== image))}
          >
            <StoredImageView image={image} style={styles.tile} />
          </RemovableTile>
        ))}
        <AddImageTile
          label={addPhoto}
          style={styles.tile}
          onPress={() => setIsAdding(true)}
        >
          <Icon icon={Camera} size={24} />
        </AddImageTile>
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
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 4,
  },
  tile: { width: 76, height: 76 },
});
