import type { KeyValueStore } from '../../src/domain/services/keyValueStore';

export function createMemoryKeyValueStore(
  values: Map<string, string> = new Map(),
): KeyValueStore {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  };
}
