import type { ReactNode } from 'react';
import type { StoredImage } from '../../../domain/entities/image';
import { galleryMessages } from '../../i18n/galleryMessages';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions } from '../../store/storeContext';
import { AddImagesSheet } from '../images/AddImagesSheet';

interface AddPhotosSheetProps {
  pieceId: string;
  title?: string;
  /** Called after the photos have been saved. */
  onAdded?: (photoIds: string[]) => void;
  onClose: () => void;
}

/** Adds photos dated today to a piece. It is open while it is mounted. */
export const AddPhotosSheet = ({
  pieceId,
  title = galleryMessages.addPhoto,
  onAdded,
  onClose,
}: AddPhotosSheetProps): ReactNode => {
  const { addPhotos } = useActions(createGalleryActions);

  const handleAdd = async (images: StoredImage[]): Promise<void> => {
    const photoIds = await addPhotos(pieceId, images);
    onAdded?.(photoIds);
  };

  return (
    <AddImagesSheet
      title={title}
      formatAddedNotice={galleryMessages.formatPhotosAdded}
      onAdd={handleAdd}
      onClose={onClose}
    />
  );
};
