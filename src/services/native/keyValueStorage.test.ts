import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createKeyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({length: 3000}, (_, index) => `key${index}`);

function checkVariableLimit(keys) {
  if (keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

function mockDatabase() {
  const rows = new Map(KEYS.map(key => [key, `value of ${key}`]));
  jest.mocked(createAsyncStorage).mockReturnValue({
    async getMany(keys) {
      checkVariableLimit(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key)]));
    },
    async removeMany(keys) {
      checkVariableLimit(keys);
      keys.forEach(key => rows.delete(key));
    },
  });
  return rows;
}

it('reads more keys than one SQLite statement allows', async () => {
  const rows = mockDatabase();

  const values = await createKeyValueStorage().getMany(KEYS);

  expect(values).toEqual(Object.fromEntries(rows));
});

it('removes more keys than one SQLite statement allows', async () => {
  const rows = mockDatabase();

  await createKeyValueStorage().removeMany(KEYS);

  expect(rows.size).toBe(0);
});
