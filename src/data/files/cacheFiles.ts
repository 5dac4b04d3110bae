import { createId } from '../../domain/common/createId';
import type { FileStore } from '../../domain/services/fileStore';
import type { ShareSheet } from '../../domain/services/sharing';

export interface TextFile {
  /** ASCII only. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Creates an empty directory in the cache, which the next launch clears. */
export async function createTemporaryDirectory(
  fileStore: FileStore,
): Promise<string> {
  const directory = `${fileStore.cacheDirectory}/${createId()}`;
  await fileStore.createDirectory(directory);
  return directory;
}

/** Leaves the file in the cache, because the receiving app reads it after the sheet has closed. */
export async function shareTextFile(
  { fileStore, shareSheet }: { fileStore: FileStore; shareSheet: ShareSheet },
  { fileName, mimeType, text }: TextFile,
): Promise<void> {
  const path = `${await createTemporaryDirectory(fileStore)}/${fileName}`;
  await fileStore.writeText(path, text);
  await shareSheet.openShareSheet({ filePaths: [path], mimeType });
}
