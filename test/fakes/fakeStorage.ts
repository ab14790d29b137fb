import type { KeyValueStorage } from '../../src/platform/KeyValueStorage';

export function createFakeStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
    getAllKeys: async () => [...valueByKey.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, valueByKey.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => valueByKey.delete(key)),
  };
}
