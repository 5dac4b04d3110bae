import { createId } from '../../domain/common/createId';
import type { StoredImage } from '../../domain/entities/image';
import type { FileStore } from '../../domain/services/fileStore';
import type { ImageFile, ImageResizer } from '../../domain/services/images';
import { getImagePath } from './imageFiles';

const IMAGE_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 600;
const JPEG_QUALITY = 80;
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

export interface ImageStorageServices {
  fileStore: FileStore;
  imageResizer: ImageResizer;
}

async function storeResizedCopy(
  { fileStore, imageResizer }: ImageStorageServices,
  file: ImageFile,
  maxEdgePx: number,
): Promise<Omit<StoredImage, 'thumbnailUri'>> {
  const { path, mimeType, width, height } = await imageResizer.resizeImage(
    file,
    { maxEdgePx, jpegQuality: JPEG_QUALITY },
  );
  const fileUri = `${createId()}.${EXTENSIONS[mimeType]}`;
  await fileStore.moveFile(path, getImagePath(fileStore, fileUri));
  return { fileUri, width, height };
}

/** Writes a compressed copy of `file` and its thumbnail to the image directory: both, or neither. */
export async function storeImage(
  services: ImageStorageServices,
  file: ImageFile,
): Promise<StoredImage> {
  const { fileStore } = services;
  const image = await storeResizedCopy(services, file, IMAGE_EDGE_PX);
  try {
    const thumbnail = await storeResizedCopy(services, file, THUMBNAIL_EDGE_PX);
    return { ...image, thumbnailUri: thumbnail.fileUri };
  } catch (error) {
    await fileStore.deletePath(getImagePath(fileStore, image.fileUri));
    throw error;
  }
}
