import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { TaskOptions } from '../domain/common/longTasks';
import type { Archiver } from '../domain/services/archiver';

/** The library runs one operation at a time, and has one progress event for all of them. */
async function runWithProgress(
  runOperation: () => Promise<unknown>,
  onProgress: TaskOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  createArchive: (sourceDirectory, archivePath, { signal, onProgress }) =>
    runWithProgress(
      () =>
        zip(sourceDirectory, archivePath, {
          // Nearly all bytes belong to images, which are already compressed.
          compressionLevel: BEST_SPEED,
          signal,
        }),
      onProgress,
    ),

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isEncrypted }) => ({
      path,
      byteCount: size,
      isEncrypted,
    }));
  },

  // One path per call: the library compares every entry with every element of `entries`.
  extractEntry: (
    archivePath,
    entryPath,
    outputDirectory,
    { signal, onProgress },
  ) =>
    runWithProgress(
      () =>
        unzip(archivePath, outputDirectory, { entries: [entryPath], signal }),
      onProgress,
    ),
};
