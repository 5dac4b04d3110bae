import { findExistingImages, shareImages } from '../../data/files/shareImages';
import type { StoredImage } from '../../domain/entities/image';
import { showNotice } from '../components/common/Notice';
import { imageMessages } from '../i18n/imageMessages';
import { useServices } from '../store/storeContext';
import { useRunExclusiveAction } from './useRunExclusiveAction';

type ShareImages = (
  images: readonly StoredImage[],
  message?: string,
) => Promise<void>;

/** Shares images in order, without those whose file is missing. Problems are shown as notices. */
export function useShareImages(): ShareImages {
  const services = useServices();
  const runAction = useRunExclusiveAction();

  const shareExistingImages: ShareImages = async (images, message) => {
    const existingImages = await findExistingImages(services.fileStore, images);
    const missingCount = images.length - existingImages.length;
    if (missingCount > 0) {
      showNotice(imageMessages.formatMissingFromShare(missingCount), 'error');
    }
    if (existingImages.length > 0 || message !== undefined) {
      await shareImages(services, existingImages, message);
    }
  };

  return (images, message) =>
    runAction(() => shareExistingImages(images, message), {
      failure: imageMessages.shareFailed,
    });
}
