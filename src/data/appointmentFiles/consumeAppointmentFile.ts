import type { Logger } from '../../domain/services/device';
import type { FileStore } from '../../domain/services/fileStore';
import { parseAppointmentFile, type ParseResult } from './parseAppointmentFile';

const MAX_FILE_BYTE_COUNT = 1_000_000;

/** Parses the cached copy at `path` and deletes it, whatever the result. */
export async function consumeAppointmentFile(
  { fileStore, logger }: { fileStore: FileStore; logger: Logger },
  path: string,
): Promise<ParseResult> {
  try {
    if ((await fileStore.getByteCount(path)) > MAX_FILE_BYTE_COUNT) {
      return { rejection: { cause: 'tooLarge' } };
    }
    // `readText` rejects bytes that are not UTF-8.
    return await fileStore.readText(path).then(parseAppointmentFile, error => {
      logger.logError(error);
      return { rejection: { cause: 'notText' } };
    });
  } finally {
    await fileStore.deletePath(path).catch(logger.logError);
  }
}
