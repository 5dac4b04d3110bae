import type { Backup } from '../../domain/backup/exportStatus';
import { getLocalDate } from '../../domain/common/dates';
import {
  getSubtaskOptions,
  processItems,
  type TaskOptions,
} from '../../domain/common/longTasks';
import type { FileStore } from '../../domain/services/fileStore';
import { createTemporaryDirectory } from '../files/cacheFiles';
import { getImagePath, getReferencedFileNames } from '../files/imageFiles';
import {
  DATA_FILE_NAME,
  IMAGE_DIRECTORY_NAME,
  type BackupArchive,
  type BackupServices,
} from './archiveFormat';
import { countMissingImages } from './archiveImages';
import {
  assertDataSize,
  assertEntryCount,
  assertFreeSpace,
} from './archiveLimits';
import { serializeBackup } from './dataFile';
import { runInStagingDirectory } from './stagingDirectory';

/** `data.json` and `images/` */
const FIXED_ENTRY_COUNT = 2;

export interface WrittenArchive extends BackupArchive {
  /** The cache directory that holds `path` and nothing else. */
  directory: string;
}

/** Enforces the limits of a restore, so that no export is refused later. */
async function stageContents(
  fileStore: FileStore,
  backup: Backup,
  imageNames: string[],
  directory: string,
  options: TaskOptions,
): Promise<void> {
  assertEntryCount(imageNames.length + FIXED_ENTRY_COUNT);

  const dataPath = `${directory}/${DATA_FILE_NAME}`;
  await fileStore.writeText(dataPath, serializeBackup(backup));
  let byteCount = await fileStore.getByteCount(dataPath);
  assertDataSize(byteCount);

  await processItems(
    imageNames,
    getSubtaskOptions(options, 0, 0.2),
    async name => {
      byteCount += await fileStore.getByteCount(getImagePath(fileStore, name));
    },
  );
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(fileStore, 2 * byteCount);

  const imageDirectory = `${directory}/${IMAGE_DIRECTORY_NAME}`;
  await fileStore.createDirectory(imageDirectory);
  await processItems(imageNames, getSubtaskOptions(options, 0.2, 1), name =>
    fileStore.copyFile(
      getImagePath(fileStore, name),
      `${imageDirectory}/${name}`,
    ),
  );
}

/** Writes `backup` and those of its image files that exist to a zip file in the cache. */
export async function writeArchive(
  services: BackupServices,
  backup: Backup,
  options: TaskOptions,
): Promise<WrittenArchive> {
  const { archiver, fileStore, logger } = services;
  const storedNames = new Set(
    await fileStore.listFileNames(fileStore.imageDirectory),
  );
  const imageNames = getReferencedFileNames(backup.data).filter(name =>
    storedNames.has(name),
  );
  const fileName = `stipple-backup-${getLocalDate(backup.exportedAt)}.zip`;
  const directory = await createTemporaryDirectory(fileStore);
  const path = `${directory}/${fileName}`;

  try {
    await runInStagingDirectory(services, async stagingDirectory => {
      await stageContents(
        fileStore,
        backup,
        imageNames,
        stagingDirectory,
        getSubtaskOptions(options, 0, 0.6),
      );
      await archiver.createArchive(
        stagingDirectory,
        path,
        getSubtaskOptions(options, 0.6, 1),
      );
    });
    return {
      ...backup,
      directory,
      path,
      byteCount: await fileStore.getByteCount(path),
      missingImageCount: countMissingImages(backup.data, storedNames),
    };
  } catch (error) {
    await fileStore.deletePath(directory).catch(logger.logError);
    throw error;
  }
}
