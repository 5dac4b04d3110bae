import { markExported } from '../../domain/backup/exportStatus';
import {
  getSubtaskOptions,
  processItems,
  type TaskOptions,
} from '../../domain/common/longTasks';
import type { AppData } from '../../domain/entities/appData';
import type { FileStore } from '../../domain/services/fileStore';
import { getImagePath } from '../files/imageFiles';
import type { BackupServices } from './archiveFormat';
import { renameImages } from './archiveImages';
import { extractEntry } from './extractEntry';
import type { OpenedArchive } from './openArchive';
import { runInStagingDirectory } from './stagingDirectory';

/** Moves `sourcePath` to the last of `newNames`, after copying it to the others. */
async function moveExtractedFile(
  fileStore: FileStore,
  sourcePath: string,
  newNames: string[],
): Promise<void> {
  for (const name of newNames) {
    const path = getImagePath(fileStore, name);
    if (name === newNames.at(-1)) {
      await fileStore.moveFile(sourcePath, path);
    } else {
      await fileStore.copyFile(sourcePath, path);
    }
  }
}

function extractImages(
  services: BackupServices,
  archive: OpenedArchive,
  newNamesByArchivedName: Map<string, string[]>,
  options: TaskOptions,
): Promise<void> {
  const { archiver, fileStore } = services;
  return runInStagingDirectory(services, async stagingDirectory => {
    const directory = await extractEntry(
      archiver,
      archive.path,
      archive.imageEntryPath,
      stagingDirectory,
      getSubtaskOptions(options, 0, 0.75),
    );
    await processItems(
      [...newNamesByArchivedName],
      getSubtaskOptions(options, 0.75, 1),
      ([archivedName, newNames]) =>
        moveExtractedFile(fileStore, `${directory}/${archivedName}`, newNames),
    );
    // File operations can reset the exclusion from cloud backup.
    await fileStore.prepareDirectories();
  });
}

/**
 * Stores the archive's images beside the existing ones, then passes its records to `commitData`.
 * If either step fails, the added files are deleted again.
 */
export async function restoreArchive(
  services: BackupServices,
  archive: OpenedArchive,
  commitData: (data: AppData) => Promise<void>,
  options: TaskOptions,
): Promise<void> {
  const { fileStore, logger } = services;
  const { data, newNamesByArchivedName } = renameImages(
    markExported(archive.data, archive),
    archive.imageNames,
  );
  try {
    if (newNamesByArchivedName.size > 0) {
      await extractImages(
        services,
        archive,
        newNamesByArchivedName,
        getSubtaskOptions(options, 0, 0.9),
      );
    }
    await commitData({
      ...data,
      settings: { ...data.settings, onboarded: true },
    });
  } catch (error) {
    for (const name of [...newNamesByArchivedName.values()].flat()) {
      await fileStore
        .deletePath(getImagePath(fileStore, name))
        .catch(logger.logError);
    }
    throw error;
  }
  options.onProgress?.(1);
}
