import type { TaskOptions } from '../common/longTasks';

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive states. */
  byteCount: number;
  isEncrypted: boolean;
}

/** Reads and writes zip files on disk, without loading their contents into JavaScript. */
export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the root of a new archive. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options: TaskOptions,
  ): Promise<void>;
  /** Rejects if the file is not a zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts the file or directory tree `entryPath` to `<outputDirectory>/<entryPath>`. Rejects if no entry matches. */
  extractEntry(
    archivePath: string,
    entryPath: string,
    outputDirectory: string,
    options: TaskOptions,
  ): Promise<void>;
}
