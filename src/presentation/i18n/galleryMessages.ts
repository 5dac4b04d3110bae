import { formatCount } from './textFormats';

function formatPhotoDay(dayIndex: number): string {
  if (dayIndex < 0) {
    return 'before session';
  }
  return dayIndex === 0 ? 'session day' : `day ${dayIndex} after session`;
}

export const galleryMessages = {
  addPhoto: 'Add photo',
  markHealed: 'Mark as healed',
  markedHealed: 'Marked as healed',
  formatPhotoDay,
  formatPhotoCount: (count: number): string =>
    count === 0 ? 'No photos yet' : formatCount(count, 'photo'),
  formatPhotosAdded: (count: number): string =>
    count === 1 ? 'Photo added' : `${count} photos added`,
};
