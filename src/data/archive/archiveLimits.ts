import type { FileStore } from '../../domain/services/fileStore';
import { ArchiveError } from './archiveError';

export const MAX_ENTRY_COUNT = 50_000;
export const MAX_DATA_BYTE_COUNT = 100_000_000;

/** Room for zip headers and the database's journal. */
const RESERVED_BYTE_COUNT = 20_000_000;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveError(
      'tooManyEntries',
      `Archive has ${entryCount} entries; expected at most ${MAX_ENTRY_COUNT}`,
    );
  }
}

export function assertDataSize(byteCount: number): void {
  if (byteCount > MAX_DATA_BYTE_COUNT) {
    throw new ArchiveError(
      'dataTooLarge',
      `Data file has ${byteCount} bytes; expected at most ${MAX_DATA_BYTE_COUNT}`,
    );
  }
}

export async function assertFreeSpace(
  fileStore: FileStore,
  byteCount: number,
): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new ArchiveError(
      'diskFull',
      `Device has ${freeByteCount} free bytes; expected at least ${requiredByteCount}`,
    );
  }
}
