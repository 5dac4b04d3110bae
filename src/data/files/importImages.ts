import type { StoredImage } from '../../domain/entities/image';
import type { Logger } from '../../domain/services/device';
import type { ImageFile, ImagePicker } from '../../domain/services/images';
import { storeImage, type ImageStorageServices } from './storeImage';

/** Room for the largest PNG, its thumbnail and the database write. */
const MIN_FREE_BYTE_COUNT = 32 * 1024 ** 2;

export interface ImportProgress {
  storedCount: number;
  totalCount: number;
}

interface ImportOptions {
  maxCount?: number;
  /** Aborting skips the files that have not been started. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult {
  images: StoredImage[];
  unreadableCount: number;
  /** Why the last files were not tried. */
  stopReason?: 'aborted' | 'limitReached' | 'diskFull';
}

interface ImportServices extends ImageStorageServices {
  imagePicker: ImagePicker;
  logger: Logger;
}

async function storeFiles(
  services: ImportServices,
  files: ImageFile[],
  { maxCount = files.length, signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const totalCount = Math.min(files.length, maxCount);
  const images: StoredImage[] = [];
  let unreadableCount = 0;

  for (const file of files) {
    if (signal?.aborted) {
      return { images, unreadableCount, stopReason: 'aborted' };
    }
    if (images.length >= maxCount) {
      return { images, unreadableCount, stopReason: 'limitReached' };
    }
    onProgress?.({ storedCount: images.length, totalCount });
    try {
      // Checked in advance, because the iOS resizer crashes on a full disk.
      if ((await services.fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
        return { images, unreadableCount, stopReason: 'diskFull' };
      }
      images.push(await storeImage(services, file));
    } catch (error) {
      services.logger.logError(error);
      unreadableCount += 1;
    }
  }
  return { images, unreadableCount };
}

/** Stores the picked `files` in order, then deletes them. Never rejects: a file that fails is skipped. */
export async function importImages(
  services: ImportServices,
  files: ImageFile[],
  options: ImportOptions,
): Promise<ImportResult> {
  const { imagePicker, logger } = services;
  const result = await storeFiles(services, files, options);
  await imagePicker.deletePickedFiles(files).catch(logger.logError);
  return result;
}
