import type { StoredImage } from '../../domain/entities/image';
import type { Logger } from '../../domain/services/device';
import type { ImageFile, ImagePicker } from '../../domain/services/images';
import { storeImage, type ImageStorageServices } from './storeImage';

/** Room for the largest PNG, its thumbnail and the database write. */
const MIN_FREE_BYTE_COUNT = 32 * 1024 ** 2;

export type ImportProblem = 'unreadable' | 'diskFull' | 'limitReached';

export interface ImportProgress {
  storedCount: number;
  totalCount: number;
}

export interface ImportOptions {
  maxCount?: number;
  /** Aborting skips the files that have not been started. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult {
  images: StoredImage[];
  /** Why some files are not in `images`. */
  problems: Set<ImportProblem>;
}

interface ImportServices extends ImageStorageServices {
  imagePicker: ImagePicker;
  logger: Logger;
}

/** Stores the picked `files` in order, then deletes them. Never rejects: a file that fails is skipped. */
export async function importImages(
  services: ImportServices,
  files: ImageFile[],
  { maxCount = files.length, signal, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const { fileStore, imagePicker, logger } = services;
  const images: StoredImage[] = [];
  const problems = new Set<ImportProblem>();
  const totalCount = Math.min(files.length, maxCount);

  for (const file of files) {
    if (signal?.aborted) {
      break;
    }
    if (images.length >= maxCount) {
      problems.add('limitReached');
      break;
    }
    onProgress?.({ storedCount: images.length, totalCount });
    try {
      // Checked in advance, because the iOS resizer crashes on a full disk.
      if ((await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
        problems.add('diskFull');
        break;
      }
      images.push(await storeImage(services, file));
    } catch (error) {
      logger.logError(error);
      problems.add('unreadable');
    }
  }

  await imagePicker.deletePickedFiles(files).catch(logger.logError);
  return { images, problems };
}
