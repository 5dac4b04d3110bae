import { useEffect, useRef } from 'react';
import type { StoredImage } from '../../domain/entities/image';
import { createImageActions } from '../store/imageActions';
import { useActions } from '../store/storeContext';

type TrackImages = (images: readonly StoredImage[]) => void;

/**
 * Returns the function with which an editor registers each image that it adds. The files of those that
 * were not saved are deleted when the editor closes, or at once if it has already closed.
 */
export function useDraftImageCleanup(): TrackImages {
  const { deleteUnsavedImages } = useActions(createImageActions);
  // Undefined once the editor has closed.
  const draftImagesRef = useRef<StoredImage[]>(undefined);

  useEffect(() => {
    const draftImages: StoredImage[] = [];
    draftImagesRef.current = draftImages;
    return () => {
      draftImagesRef.current = undefined;
      if (draftImages.length > 0) {
        void deleteUnsavedImages(draftImages);
      }
    };
  }, [deleteUnsavedImages]);

  return images => {
    if (draftImagesRef.current) {
      draftImagesRef.current.push(...images);
    } else {
      void deleteUnsavedImages(images);
    }
  };
}
