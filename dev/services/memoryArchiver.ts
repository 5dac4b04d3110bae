import { unzipSync, zipSync, type Zippable } from 'fflate';
import type {
  ArchiveEntry,
  Archiver,
} from '../../src/domain/services/archiver';
import type { FileBytes, MemoryFileStore } from './memoryFileStore';

/** Reads and writes real zip files. Unlike the phones' library, it does not compress, verify checksums or detect encryption. */
export function createMemoryArchiver(fileStore: MemoryFileStore): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, { onProgress }) {
      const prefix = `${sourceDirectory}/`;
      const contents: Zippable = {};
      for (const [path, bytes] of fileStore.files) {
        if (path.startsWith(prefix)) {
          contents[path.slice(prefix.length)] = bytes;
        }
      }
      fileStore.writeBytes(
        archivePath,
        zipSync(contents, { level: 0 }) as FileBytes,
      );
      onProgress?.(1);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            byteCount: originalSize,
            isEncrypted: false,
          });
          return false;
        },
      });
      return entries;
    },

    async extractEntry(archivePath, entryPath, outputDirectory, options) {
      const files = Object.entries(
        unzipSync(fileStore.readBytes(archivePath), {
          filter: ({ name }) =>
            !name.endsWith('/') && `${name}/`.startsWith(`${entryPath}/`),
        }),
      );
      if (files.length === 0) {
        throw new Error(`No entry of ${archivePath} matches ${entryPath}`);
      }
      for (const [name, bytes] of files) {
        const path = `${outputDirectory}/${name}`;
        await fileStore.createDirectory(path.slice(0, path.lastIndexOf('/')));
        fileStore.writeBytes(path, bytes as FileBytes);
      }
      options.onProgress?.(1);
    },
  };
}
