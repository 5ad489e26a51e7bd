import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from 'services/keyValueStorage';

const DATABASE_NAME = 'palascope';
/** Each key is one SQL variable, and SQLite before Android 12 allows 999 in a statement. */
const MAX_BATCH_SIZE = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_SIZE) {
    batches.push(keys.slice(start, start + MAX_BATCH_SIZE));
  }
  return batches;
}

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),

    async getMany(keys) {
      const values = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
