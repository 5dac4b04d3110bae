import { get, set } from 'idb-keyval';
import { memoizeByReference } from '../../src/domain/common/memoizeByReference';
import {
  createMemoryFileStore,
  type FileBytes,
  type MemoryFileStore,
} from './memoryFileStore';

export interface BrowserFileStore extends MemoryFileStore {
  /** Copies the image directory to IndexedDB, from which the next page load reads it. */
  persistImages(): Promise<void>;
}

const IMAGES_KEY = 'images';
const UNDECODABLE_IMAGE_URI = 'data:image/jpeg;base64,';

const getObjectUrl = memoizeByReference((bytes: FileBytes) =>
  URL.createObjectURL(new Blob([bytes])),
);

export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  const fileStore = createMemoryFileStore();
  const { files, imageDirectory } = fileStore;
  for (const [path, bytes] of (await get<[string, FileBytes][]>(IMAGES_KEY)) ??
    []) {
    files.set(path, bytes);
  }

  return {
    ...fileStore,
    getDisplayUri(path) {
      const bytes = files.get(path);
      return bytes ? getObjectUrl(bytes) : UNDECODABLE_IMAGE_URI;
    },
    persistImages: () =>
      set(
        IMAGES_KEY,
        [...files].filter(([path]) => path.startsWith(imageDirectory)),
      ),
  };
}
