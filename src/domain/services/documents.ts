export interface DocumentPicker {
  /**
   * Resolves with the path of a copy in `FileStore.cacheDirectory`, which the caller deletes,
   * or with `undefined` if the user cancels. Any type of file can be picked.
   */
  pickDocument(): Promise<string | undefined>;
  /** Saves a copy of `path`, under the same name, where the user chooses. Resolves with false if the user cancels. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}

/** A file that another app asked this app to open. */
export interface IncomingFile {
  /** Resolves with the path of a copy in `FileStore.cacheDirectory`, which the caller deletes. Call it once. */
  copyToCache(): Promise<string>;
}

export interface IncomingFiles {
  /** Also reports files from before the subscription, such as a cold start. Returns the unsubscribe function. */
  subscribeToFiles(listener: (file: IncomingFile) => void): () => void;
  /** Deletes the copies that the system made of files that were never read. */
  deleteUnreadFiles(): Promise<void>;
}
