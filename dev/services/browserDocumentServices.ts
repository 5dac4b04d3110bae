import type { DocumentServices } from '../../src/domain/services/documents';
import type { BrowserFileStore } from './browserFileStore';

export function createBrowserDocumentServices(
  _fileStore: BrowserFileStore,
): DocumentServices {
  return {};
}
