import type { ArchiveServices } from '../../src/domain/services/archiver';
import type { BrowserFileStore } from './browserFileStore';
import { createMemoryArchiver } from './memoryArchiver';

export function createBrowserArchiveServices(
  fileStore: BrowserFileStore,
): ArchiveServices {
  return { archiver: createMemoryArchiver(fileStore) };
}
