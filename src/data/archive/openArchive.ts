import {
  getSubtaskOptions,
  type TaskOptions,
} from '../../domain/common/longTasks';
import { ArchiveError } from './archiveError';
import type { BackupArchive, BackupServices } from './archiveFormat';
import { countMissingImages } from './archiveImages';
import { getArchiveLayout, type ArchiveLayout } from './archiveLayout';
import { assertDataSize, assertFreeSpace } from './archiveLimits';
import { parseBackup } from './dataFile';
import { extractEntry } from './extractEntry';
import { runInStagingDirectory } from './stagingDirectory';

/** A validated archive whose images have not been extracted. */
export type OpenedArchive = BackupArchive & ArchiveLayout;

function readDataFile(
  services: BackupServices,
  archivePath: string,
  entryPath: string,
  options: TaskOptions,
): Promise<string> {
  const { archiver, fileStore } = services;
  return runInStagingDirectory(services, async directory => {
    const path = await extractEntry(
      archiver,
      archivePath,
      entryPath,
      directory,
      options,
    );
    // The archive's header can understate the size.
    assertDataSize(await fileStore.getByteCount(path));
    return fileStore.readText(path).catch(error => {
      throw new ArchiveError(
        'invalidData',
        `Cannot read ${entryPath} as UTF-8: ${error}`,
      );
    });
  });
}

/** Reads and validates the archive at `path`, without changing any stored data. */
export async function openArchive(
  services: BackupServices,
  path: string,
  options: TaskOptions,
): Promise<OpenedArchive> {
  const entries = await services.archiver.listEntries(path).catch(error => {
    throw new ArchiveError('notZip', `Cannot list ${path}: ${error}`);
  });
  const layout = getArchiveLayout(entries);
  await assertFreeSpace(services.fileStore, layout.byteCount);

  const text = await readDataFile(
    services,
    path,
    layout.dataEntryPath,
    getSubtaskOptions(options, 0, 0.1),
  );
  const backup = await parseBackup(text, getSubtaskOptions(options, 0.1, 1));
  return {
    ...backup,
    ...layout,
    path,
    missingImageCount: countMissingImages(backup.data, layout.imageNames),
  };
}
