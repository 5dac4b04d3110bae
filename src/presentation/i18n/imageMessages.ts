import type { ImportResult } from '../../data/files/importImages';
import { commonMessages } from './commonMessages';
import { formatCount } from './textFormats';

function formatPartialImport(
  { images, unreadableCount, stopReason }: ImportResult,
  pickedCount: number,
  maxCount?: number,
): string {
  return [
    images.length === 0
      ? 'Nothing was added.'
      : `Added ${images.length} of ${pickedCount} images.`,
    unreadableCount === 1 && 'One file couldn’t be read.',
    unreadableCount > 1 && `${unreadableCount} files couldn’t be read.`,
    stopReason === 'limitReached' && `The limit is ${maxCount}.`,
    stopReason === 'diskFull' &&
      'Your phone is out of storage. Free some space, then try again.',
  ]
    .filter(Boolean)
    .join(' ');
}

export const imageMessages = {
  sources: { camera: 'Take a photo', library: 'Choose from library' },
  refusals: {
    camera: {
      denied: 'Camera access is off',
      unavailable: 'The camera isn’t available',
      alternative: 'You can still choose a picture from your library.',
    },
    library: {
      denied: 'Photo access is off',
      unavailable: 'Your library isn’t available',
      alternative: 'You can still take a photo with the camera.',
    },
  },
  privacyHint: 'Stipple keeps a copy on this phone, without its location.',
  waitingForPicker: 'Waiting for your images',
  progress: 'Adding images',
  formatProgress: (number: number, totalCount: number): string =>
    `Adding image ${number} of ${totalCount}`,
  formatPartialImport,
  formatLimitReached: (maxCount: number): string =>
    `The limit is ${maxCount} images. Remove one to add another.`,
  editorRestored:
    'Your phone closed Stipple while the camera was open. Your edits are back; please take the photo again.',
  pickFailed: 'Couldn’t get the images. Try again, or choose others.',
  saveFailure: {
    title: 'Couldn’t save',
    message:
      'Check that your phone has free space, then retry. Or discard what you just added.',
    confirmLabel: commonMessages.discard.confirmLabel,
    cancelLabel: commonMessages.retry,
  },
  missing: 'Image missing',
  share: 'Share',
  shareFailed:
    'Couldn’t share. Check that your phone has free space, then try again.',
  formatMissingFromShare: (missingCount: number): string =>
    `${formatCount(
      missingCount,
      'image is',
      'images are',
    )} missing from this phone and can’t be shared.`,
  formatPosition: (index: number, totalCount: number): string =>
    `${index + 1} of ${totalCount}`,
  viewer: { previous: 'Previous image', next: 'Next image' },
};
