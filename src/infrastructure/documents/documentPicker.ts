import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../../domain/services/documents';
import { fileStore } from '../fileStore';
import { convertPathToUri, convertUriToPath } from '../fileUris';
import { createCachePath } from './createCachePath';

/** `IN_PROGRESS` is the result of a second tap while the picker opens. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

async function copyToCache({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  const path = await createCachePath(fileStore);
  // On Android, `keepLocalCopy` reports an empty file as an error.
  if (size === 0) {
    await fileStore.copyFile(convertUriToPath(uri), path);
    return path;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The library creates a directory of its own, outside `cacheDirectory`.
  const copyPath = convertUriToPath(copy.localUri);
  try {
    await fileStore.moveFile(copyPath, path);
  } finally {
    await fileStore.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
  return path;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // Messengers change file names and MIME types, so callers validate the content.
      const [document] = await pick({ type: types.allFiles });
      return await copyToCache(document);
    } catch (error) {
      if (isCancellation(error)) {
        return undefined;
      }
      throw error;
    }
  },

  async saveDocument(path, mimeType) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      });
      if (result.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return true;
    } catch (error) {
      if (isCancellation(error)) {
        return false;
      }
      throw error;
    }
  },
};
