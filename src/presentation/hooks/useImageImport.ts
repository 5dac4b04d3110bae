import { useEffect, useRef, useState } from 'react';
import {
  importImages,
  type ImportProgress,
  type ImportResult,
} from '../../data/files/importImages';
import type { StoredImage } from '../../domain/entities/image';
import type {
  ImageFile,
  ImageSource,
  SourceRefusal,
} from '../../domain/services/images';
import { showNotice } from '../components/common/Notice';
import { imageMessages } from '../i18n/imageMessages';
import { createImageActions } from '../store/imageActions';
import { useActions, useServices } from '../store/storeContext';
import { useDialog } from './useDialog';
import { usePickImages } from './usePickImages';
import { useRunAction } from './useRunAction';

/** Retry is the cancel choice, so that Android's back button cannot discard a camera photo. */
const DISCARD_CONFIRMATION = {
  ...imageMessages.saveFailure,
  isDestructive: true,
};

export interface ImageImportOptions {
  /** How many images the owner may have in total, and how many it has now. */
  limit?: { maxCount: number; currentCount: number };
  /** Receives at least one image. After a rejection, the user chooses between a retry and deleting the files. */
  onAdd: (images: StoredImage[]) => Promise<void> | void;
  /** The notice for an import in which every picked image was added; none by default. */
  formatAddedNotice?: (count: number) => string;
  onClose: () => void;
}

export interface RefusedSource {
  source: ImageSource;
  refusal: SourceRefusal;
}

interface ImageImport {
  isBusy: boolean;
  /** Undefined until the picker has returned files. */
  progress?: ImportProgress;
  refusedSource?: RefusedSource;
  startImport(source: ImageSource): Promise<void>;
}

/** Picks and stores images. Unmounting stops the import; `onAdd` still receives what was stored. */
export function useImageImport({
  limit,
  onAdd,
  formatAddedNotice,
  onClose,
}: ImageImportOptions): ImageImport {
  const services = useServices();
  const { deleteUnsavedImages } = useActions(createImageActions);
  const { askConfirmation } = useDialog();
  const pickImages = usePickImages();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress>();
  const [refusedSource, setRefusedSource] = useState<RefusedSource>();
  const abortControllerRef = useRef<AbortController>(undefined);
  const remainingCount = limit && limit.maxCount - limit.currentCount;

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Resolves with false if the user discards `images`. */
  async function addWithRetry(images: StoredImage[]): Promise<boolean> {
    do {
      try {
        await onAdd(images);
        return true;
      } catch (error) {
        services.logger.logError(error);
      }
    } while (!(await askConfirmation(DISCARD_CONFIRMATION)));
    await deleteUnsavedImages(images);
    return false;
  }

  function showResult(result: ImportResult, pickedCount: number): void {
    const { images, unreadableCount, stopReason } = result;
    if (images.length < pickedCount) {
      showNotice(
        imageMessages.formatPartialImport(result, pickedCount, limit?.maxCount),
        unreadableCount > 0 || stopReason === 'diskFull' ? 'error' : 'info',
      );
    } else if (formatAddedNotice) {
      showNotice(formatAddedNotice(images.length));
    }
  }

  async function importFiles(
    files: ImageFile[],
    signal: AbortSignal,
  ): Promise<void> {
    const result = await importImages(services, files, {
      maxCount: remainingCount,
      signal,
      onProgress: setProgress,
    });
    if (!signal.aborted) {
      onClose();
    }
    if (result.images.length === 0 || (await addWithRetry(result.images))) {
      showResult(result, files.length);
    }
  }

  async function pickAndImport(source: ImageSource): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { files, refusal } = await pickImages(source, remainingCount);
    if (refusal) {
      setRefusedSource({ source, refusal });
    } else if (files.length > 0) {
      await importFiles(files, signal);
    }
  }

  async function startImport(source: ImageSource): Promise<void> {
    setRefusedSource(undefined);
    setIsBusy(true);
    await runAction(() => pickAndImport(source), {
      failure: imageMessages.pickFailed,
    });
    setIsBusy(false);
  }

  return { isBusy, progress, refusedSource, startImport };
}
