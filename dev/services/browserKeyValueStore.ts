import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../src/domain/services/keyValueStore';
import type { BrowserFileStore } from './browserFileStore';
import { isStorageFailing } from './previewConditions';

const IMAGE_COLLECTION_KEY_PATTERN = /^(photos|referenceImages)/;

/** AsyncStorage uses IndexedDB in a browser. */
export const browserDatabase = createAsyncStorage('stipple');

export function createBrowserKeyValueStore(
  fileStore: BrowserFileStore,
): KeyValueStore {
  return {
    getAllKeys: () => browserDatabase.getAllKeys(),
    getMany: keys => browserDatabase.getMany(keys),
    async setMany(entries) {
      if (isStorageFailing()) {
        throw new Error('Write rejected because of storage=failing');
      }
      if (
        Object.keys(entries).some(key => IMAGE_COLLECTION_KEY_PATTERN.test(key))
      ) {
        await fileStore.persistImages();
      }
      await browserDatabase.setMany(entries);
    },
  };
}
