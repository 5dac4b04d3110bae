import type { TaskOptions } from '../../domain/common/longTasks';
import type { Archiver } from '../../domain/services/archiver';
import { ArchiveError } from './archiveError';

/** Returns the path of the extracted file or directory. */
export async function extractEntry(
  archiver: Archiver,
  archivePath: string,
  entryPath: string,
  directory: string,
  options: TaskOptions,
): Promise<string> {
  try {
    await archiver.extractEntry(archivePath, entryPath, directory, options);
  } catch (error) {
    throw new ArchiveError(
      'extractionFailed',
      `Cannot extract ${entryPath}: ${error}`,
    );
  }
  return `${directory}/${entryPath}`;
}
