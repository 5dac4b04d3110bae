const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

export function createFakeKeyValueStore() {
  const values = new Map();
  return {
    values,
    getAllKeys: jest.fn(async () => [...values.keys()]),
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async entries => {
      const oversizedKey = Object.keys(entries).find(
        key => Buffer.byteLength(entries[key]) > MAX_VALUE_BYTE_COUNT,
      );
      if (oversizedKey) {
        throw new Error(
          `Value of ${oversizedKey} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
        );
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    }),
  };
}
