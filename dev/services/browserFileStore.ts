import { clear, set, values } from 'idb-keyval';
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

/** Chromium limits the size of one IndexedDB value. */
const FILES_PER_VALUE = 2000;
const UNDECODABLE_IMAGE_URI = 'data:image/jpeg;base64,';

const getObjectUrl = memoizeByReference((bytes: FileBytes) =>
  URL.createObjectURL(new Blob([bytes])),
);

export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  const fileStore = createMemoryFileStore();
  const { files, imageDirectory } = fileStore;
  const storedValues = await values<[string, FileBytes][]>();
  for (const [path, bytes] of storedValues.flat()) {
    files.set(path, bytes);
  }

  return {
    ...fileStore,
    getDisplayUri(path) {
      const bytes = files.get(path);
      return bytes ? getObjectUrl(bytes) : UNDECODABLE_IMAGE_URI;
    },
    async persistImages() {
      const images = [...files].filter(([path]) =>
        path.startsWith(imageDirectory),
      );
      await clear();
      for (let index = 0; index < images.length; index += FILES_PER_VALUE) {
        await set(index, images.slice(index, index + FILES_PER_VALUE));
      }
    },
  };
}
