import { createTemporaryDirectory } from '../files/cacheFiles';
import type { BackupServices } from './archiveFormat';

/** Runs `task` with an empty cache directory, and deletes that afterwards. */
export async function runInStagingDirectory<Result>(
  { fileStore, logger }: BackupServices,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileStore);
  try {
    return await task(directory);
  } finally {
    await fileStore.deletePath(directory).catch(logger.logError);
  }
}
