import type { StoredImage } from '../../domain/entities/image';
import type { FileStore } from '../../domain/services/fileStore';
import type { ShareSheet } from '../../domain/services/sharing';
import { createTemporaryDirectory } from './cacheFiles';
import { getImagePath } from './imageFiles';

function isPng(image: StoredImage): boolean {
  return image.fileUri.endsWith('.png');
}

function getMimeType(images: readonly StoredImage[]): string | undefined {
  const mimeTypes = new Set(
    images.map(image => (isPng(image) ? 'image/png' : 'image/jpeg')),
  );
  return mimeTypes.size > 1 ? 'image/*' : [...mimeTypes][0];
}

/** The number keeps the order in apps that sort attachments by name. */
function getSharedFileName(image: StoredImage, index: number): string {
  const number = String(index + 1).padStart(2, '0');
  return `tattoo-${number}.${isPng(image) ? 'png' : 'jpg'}`;
}

/** Returns those of `images` whose full-size file exists. */
export async function findExistingImages(
  fileStore: FileStore,
  images: readonly StoredImage[],
): Promise<StoredImage[]> {
  const fileNames = await fileStore.listFileNames(fileStore.imageDirectory);
  return images.filter(image => fileNames.includes(image.fileUri));
}

/** Shares copies of `images`, in order. They stay in the cache until the next launch. */
export async function shareImages(
  { fileStore, shareSheet }: { fileStore: FileStore; shareSheet: ShareSheet },
  images: readonly StoredImage[],
  message?: string,
): Promise<void> {
  const directory = await createTemporaryDirectory(fileStore);
  const filePaths = await Promise.all(
    images.map(async (image, index) => {
      const path = `${directory}/${getSharedFileName(image, index)}`;
      await fileStore.copyFile(getImagePath(fileStore, image.fileUri), path);
      return path;
    }),
  );
  await shareSheet.openShareSheet({
    message,
    filePaths,
    mimeType: getMimeType(images),
  });
}
