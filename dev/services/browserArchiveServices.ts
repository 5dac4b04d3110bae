import type { ArchiveServices } from '../../src/domain/services/archiver';
import type { BrowserFileStore } from './browserFileStore';

export function createBrowserArchiveServices(
  _fileStore: BrowserFileStore,
): ArchiveServices {
  return {};
}
