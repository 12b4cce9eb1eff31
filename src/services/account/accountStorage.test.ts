import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createAccountStorage, createCacheStorage } from './accountStorage';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const LONG_VALUE = '机'.repeat(1_500_000);
const storage = createAccountStorage('user@server', 'cache');

async function listStoredRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await AsyncStorage.clear();
});

test("no row exceeds Android's cursor window", async () => {
  await storage.setItem('key', LONG_VALUE);
  const rowSizes = (await listStoredRows()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(CURSOR_WINDOW_BYTES);
});

test.each([5, 599_999, 600_000, 600_001, 1_200_000])(
  'a value of %i characters replaces a longer one',
  async (length) => {
    const value = 'a'.repeat(length);
    await storage.setItem('key', LONG_VALUE);
    await storage.setItem('key', value);
    const entries = await storage.listEntries();
    expect(entries.map(([key, text]) => [key, text === value])).toEqual([['key', true]]);
  },
);

test('a surrogate pair is not split between two rows', async () => {
  await storage.setItem('key', `${'a'.repeat(599_999)}🔧end`);
  expect((await listStoredRows()).at(-1)).toBe('end');
});

test('removing a value removes all of its rows and no others', async () => {
  await storage.setItem('key', LONG_VALUE);
  await storage.setItem('key-2', 'other');
  await storage.removeItem('key');
  expect(await listStoredRows()).toEqual(['other']);
});

test('nothing is cached for an account that has signed out', async () => {
  await createCacheStorage('user@server').setItem('key', 'value');
  expect(await listStoredRows()).toEqual([]);
});
