import {
  deleteUnreferencedFiles,
  getImageFileNames,
} from '../../data/files/imageFiles';
import type { StoredImage } from '../../domain/entities/image';
import type { AppStore } from './appStore';

interface ImageActions {
  /** Deletes every file in the image directory that no record refers to. */
  deleteOrphanedFiles(): Promise<void>;
  /** Deletes the files of those `images` that no record refers to. Never rejects: the next launch retries. */
  deleteUnsavedImages(images: readonly StoredImage[]): Promise<void>;
}

export function createImageActions({
  state,
  services: { fileStore, logger },
}: AppStore): ImageActions {
  return {
    async deleteOrphanedFiles() {
      const fileNames = await fileStore.listFileNames(fileStore.imageDirectory);
      await deleteUnreferencedFiles(
        fileStore,
        fileNames,
        state.getState().data,
      );
    },

    deleteUnsavedImages: images =>
      deleteUnreferencedFiles(
        fileStore,
        getImageFileNames(images),
        state.getState().data,
      ).catch(logger.logError),
  };
}
