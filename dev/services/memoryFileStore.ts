import type { FileStore } from '../../src/domain/services/fileStore';

export type FileBytes = Uint8Array<ArrayBuffer>;

export interface MemoryFileStore extends FileStore {
  /** Contents by absolute path. */
  files: Map<string, FileBytes>;
  readBytes(path: string): FileBytes;
  /** Throws if the directory of `path` does not exist. */
  writeBytes(path: string, bytes: FileBytes): void;
}

const FREE_BYTE_COUNT = 8 * 1024 ** 3;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A file system with the stricter behaviour of iOS, for the preview and the tests. */
export function createMemoryFileStore(
  rootDirectory: string = '/app',
): MemoryFileStore {
  const imageDirectory = `${rootDirectory}/documents/images`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const files = new Map<string, FileBytes>();
  const directories = new Set<string>();

  function readBytes(path: string): FileBytes {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: FileBytes): void {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: no directory for ${path}`);
    }
    files.set(path, bytes);
  }

  async function createDirectory(path: string): Promise<void> {
    for (
      let directory = path;
      directory !== '';
      directory = getParentPath(directory)
    ) {
      directories.add(directory);
    }
  }

  async function copyFile(
    sourcePath: string,
    destinationPath: string,
  ): Promise<void> {
    if (files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath} already exists`);
    }
    writeBytes(destinationPath, readBytes(sourcePath));
  }

  async function deletePath(path: string): Promise<void> {
    const descendants = directories.has(path)
      ? [...files.keys(), ...directories].filter(other =>
          other.startsWith(`${path}/`),
        )
      : [];
    for (const deletedPath of [path, ...descendants]) {
      files.delete(deletedPath);
      directories.delete(deletedPath);
    }
  }

  return {
    imageDirectory,
    cacheDirectory,
    files,
    readBytes,
    writeBytes,
    createDirectory,
    copyFile,
    deletePath,
    prepareDirectories: () => createDirectory(imageDirectory),
    clearCache: () => deletePath(cacheDirectory),
    getDisplayUri: path => `file://${path}`,
    listFileNames: async directory =>
      [...files.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    // Like react-native-fs, it keeps a byte order mark and rejects invalid UTF-8.
    readText: async path =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        readBytes(path),
      ),
    writeText: async (path, text) =>
      writeBytes(path, new TextEncoder().encode(text)),
    getByteCount: async path => readBytes(path).length,
    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
}
