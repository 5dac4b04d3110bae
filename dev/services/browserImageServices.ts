import type { ImageServices } from '../../src/domain/services/images';
import type { BrowserFileStore } from './browserFileStore';

export function createBrowserImageServices(
  _fileStore: BrowserFileStore,
): ImageServices {
  return {};
}
