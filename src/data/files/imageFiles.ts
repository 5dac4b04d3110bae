import type { AppData } from '../../domain/entities/appData';
import type { StoredImage } from '../../domain/entities/image';
import type { FileStore } from '../../domain/services/fileStore';

export function getImagePath(fileStore: FileStore, fileName: string): string {
  return `${fileStore.imageDirectory}/${fileName}`;
}

export function getImageFileNames(images: readonly StoredImage[]): string[] {
  return images.flatMap(image => [image.fileUri, image.thumbnailUri]);
}

export function getReferencedFileNames(data: AppData): string[] {
  return getImageFileNames([...data.referenceImages, ...data.photos]);
}

/** Deletes those of `fileNames` that no record in `data` refers to. */
export async function deleteUnreferencedFiles(
  fileStore: FileStore,
  fileNames: string[],
  data: AppData,
): Promise<void> {
  const referencedNames = new Set(getReferencedFileNames(data));
  for (const fileName of fileNames.filter(name => !referencedNames.has(name))) {
    await fileStore.deletePath(getImagePath(fileStore, fileName));
  }
}

/** Deletes the files of the images that are in `previous` but not in `next`. */
export async function deleteRemovedImageFiles(
  fileStore: FileStore,
  previous: AppData,
  next: AppData,
): Promise<void> {
  if (
    previous.photos !== next.photos ||
    previous.referenceImages !== next.referenceImages
  ) {
    await deleteUnreferencedFiles(
      fileStore,
      getReferencedFileNames(previous),
      next,
    );
  }
}
