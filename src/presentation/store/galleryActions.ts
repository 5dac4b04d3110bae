import { createId } from '../../domain/common/createId';
import { getLocalDate } from '../../domain/common/dates';
import type { StoredImage } from '../../domain/entities/image';
import { deletePieces } from '../../domain/gallery/deletePieces';
import {
  addPhotos,
  deletePhoto,
  updatePhoto,
  type NewPhoto,
  type PhotoDraft,
} from '../../domain/gallery/photoRecords';
import {
  savePiece,
  setHealedAt,
  type PieceDraft,
} from '../../domain/gallery/pieceRecords';
import type { AppStore } from './appStore';

interface GalleryActions {
  /** Also adds `images` as photos dated today, in the same transaction. */
  savePiece(
    id: string,
    draft: PieceDraft,
    images: StoredImage[],
  ): Promise<void>;
  markPieceHealed(id: string): Promise<void>;
  markPieceHealing(id: string): Promise<void>;
  deletePiece(id: string): Promise<void>;
  /** Adds `images` as photos dated today, and resolves with their ids. */
  addPhotos(pieceId: string, images: StoredImage[]): Promise<string[]>;
  updatePhoto(id: string, draft: PhotoDraft): Promise<void>;
  deletePhoto(id: string): Promise<void>;
}

export function createGalleryActions({
  commitUpdate,
  services,
}: AppStore): GalleryActions {
  function createPhotos(images: StoredImage[]): NewPhoto[] {
    const takenAt = getLocalDate(services.clock.getNow());
    return images.map(image => ({ ...image, id: createId(), takenAt }));
  }

  return {
    savePiece: (id, draft, images) =>
      commitUpdate(data =>
        addPhotos(savePiece(data, id, draft), id, createPhotos(images)),
      ),
    markPieceHealed: id =>
      commitUpdate((data, now) => setHealedAt(data, id, now)),
    markPieceHealing: id =>
      commitUpdate(data => setHealedAt(data, id, undefined)),
    deletePiece: id => commitUpdate(data => deletePieces(data, [id])),
    async addPhotos(pieceId, images) {
      const photos = createPhotos(images);
      await commitUpdate(data => addPhotos(data, pieceId, photos));
      return photos.map(photo => photo.id);
    },
    updatePhoto: (id, draft) =>
      commitUpdate(data => updatePhoto(data, id, draft)),
    deletePhoto: id => commitUpdate(data => deletePhoto(data, id)),
  };
}
