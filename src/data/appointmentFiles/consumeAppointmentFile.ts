import type { FileStore } from '../../domain/services/fileStore';
import { parseAppointmentFile, type ParseResult } from './parseAppointmentFile';

const MAX_FILE_BYTE_COUNT = 1_000_000;

/** Parses the cached copy at `path` and deletes it, whatever the result. */
export async function consumeAppointmentFile(
  fileStore: FileStore,
  path: string,
): Promise<ParseResult> {
  try {
    if ((await fileStore.getByteCount(path)) > MAX_FILE_BYTE_COUNT) {
      return { rejection: { cause: 'tooLarge' } };
    }
    // `readText` rejects bytes that are not UTF-8.
    return await fileStore
      .readText(path)
      .then(parseAppointmentFile, () => ({ rejection: { cause: 'notText' } }));
  } finally {
    await fileStore.deletePath(path);
  }
}
