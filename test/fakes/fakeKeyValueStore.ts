import { createMemoryKeyValueStore } from '../../dev/services/memoryKeyValueStore';

const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

export function createFakeKeyValueStore() {
  const values = new Map();
  const store = createMemoryKeyValueStore(values);
  return {
    values,
    getAllKeys: jest.fn(store.getAllKeys),
    getMany: jest.fn(store.getMany),
    setMany: jest.fn(async entries => {
      const oversizedKey = Object.keys(entries).find(
        key => Buffer.byteLength(entries[key]) > MAX_VALUE_BYTE_COUNT,
      );
      if (oversizedKey) {
        throw new Error(
          `Value of ${oversizedKey} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
        );
      }
      await store.setMany(entries);
    }),
  };
}
