import { useEffect, useRef, useState } from 'react';
import {
  importImages,
  type ImportProgress,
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
import { useRunAction } from './useRunAction';

export interface ImageImportOptions {
  /** How many images the owner may have in total, and how many it has now. */
  limit?: { maxCount: number; currentCount: number };
  /** Receives at least one image. After a rejection, the user chooses between a retry and deleting the files. */
  onAdd: (images: StoredImage[]) => Promise<void> | void;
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
  onClose,
}: ImageImportOptions): ImageImport {
  const services = useServices();
  const { deleteUnsavedImages } = useActions(createImageActions);
  const { askConfirmation } = useDialog();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress>();
  const [refusedSource, setRefusedSource] = useState<RefusedSource>();
  const abortControllerRef = useRef<AbortController>(undefined);
  const remainingCount = limit && limit.maxCount - limit.currentCount;

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Resolves with false if the user gives up. */
  async function addWithRetry(images: StoredImage[]): Promise<boolean> {
    do {
      try {
        await onAdd(images);
        return true;
      } catch (error) {
        services.logger.logError(error);
      }
    } while (await askConfirmation(imageMessages.saveFailure));
    await deleteUnsavedImages(images);
    return false;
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
    const { images, unreadableCount, stopReason } = result;
    const isDiscarded = images.length > 0 && !(await addWithRetry(images));
    if (!isDiscarded && images.length < files.length) {
      showNotice(
        imageMessages.formatPartialImport(
          result,
          files.length,
          limit?.maxCount,
        ),
        unreadableCount > 0 || stopReason === 'diskFull' ? 'error' : 'info',
      );
    }
  }

  async function pickAndImport(source: ImageSource): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { files, refusal } = await services.imagePicker.pickImages(
      source,
      remainingCount,
    );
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
