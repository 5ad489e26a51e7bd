import type {KeyValueStorage} from 'services/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => items.delete(key));
    },
  };
}
