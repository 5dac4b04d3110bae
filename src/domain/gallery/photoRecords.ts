import { getById, removeRecords, upsertRecord } from '../common/records';
import type { AppData } from '../entities/appData';
import type { GalleryPhoto } from '../entities/gallery';

export type NewPhoto = Omit<GalleryPhoto, 'pieceId'>;

/** The fields that the user edits. */
export type PhotoDraft = Pick<GalleryPhoto, 'takenAt' | 'caption'>;

/** Throws if the piece has been deleted, so that no photo is stored without its piece. */
export function addPhotos(
  data: AppData,
  pieceId: string,
  newPhotos: readonly NewPhoto[],
): AppData {
  const piece = getById(data.pieces, pieceId);
  if (newPhotos.length === 0) {
    return data;
  }
  const addedPhotos = newPhotos.map(photo => ({ ...photo, pieceId: piece.id }));
  return { ...data, photos: data.photos.concat(addedPhotos) };
}

export function updatePhoto(
  data: AppData,
  id: string,
  draft: PhotoDraft,
): AppData {
  const photo = { ...getById(data.photos, id), ...draft };
  return { ...data, photos: upsertRecord(data.photos, photo) };
}

export function deletePhoto(data: AppData, id: string): AppData {
  return {
    ...data,
    photos: removeRecords(data.photos, photo => photo.id === id),
  };
}
