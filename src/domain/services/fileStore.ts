/** All paths are absolute, without a scheme and not percent-encoded. */
export interface FileStore {
  /** Changes between launches on iOS, so records never contain it. */
  readonly imageDirectory: string;
  /** Holds temporary copies. It is the only directory from which files can be shared. */
  readonly cacheDirectory: string;
  /** Creates `imageDirectory`, and excludes it and the database from cloud backup. */
  prepareDirectories(): Promise<void>;
  /** Deletes `cacheDirectory` and the temporary files of the pickers and the resizer. */
  clearCache(): Promise<void>;
  /** Returns the URI from which an `Image` loads `path`. */
  getDisplayUri(path: string): string;
  /** Also creates missing parent directories. */
  createDirectory(path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** Rejects if `destinationPath` exists or its directory does not. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects if `destinationPath` exists or its directory does not. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree; resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Decodes UTF-8. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
}
