interface ShareRequest {
  message?: string;
  /** Paths inside `FileStore.cacheDirectory`, with ASCII file names. */
  filePaths?: string[];
  mimeType?: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet, so it does not prove that anything was sent. */
  openShareSheet(request: ShareRequest): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
