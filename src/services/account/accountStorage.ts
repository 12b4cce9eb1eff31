import AsyncStorage from '@react-native-async-storage/async-storage';

import { AppError } from '../../utils/errors';

/** A part of AsyncStorage that belongs to one account and one purpose. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  listEntries: () => Promise<[key: string, value: string][]>;
  clear: () => Promise<void>;
}

export function createAccountStorage(
  accountKey: string,
  area: 'cache' | 'queue' | 'drafts' | 'images',
): AccountStorage {
  const prefix = `${accountKey}|${area}|`;

  async function listPrefixedKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) =>
      AsyncStorage.setItem(prefix + key, value).catch(() => {
        throw new AppError('storage');
      }),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    listKeys: async () => (await listPrefixedKeys()).map((key) => key.slice(prefix.length)),
    listEntries: async () => {
      const entries = await AsyncStorage.multiGet(await listPrefixedKeys());
      return entries.flatMap(([key, value]) =>
        value === null ? [] : [[key.slice(prefix.length), value]],
      );
    },
    clear: async () => AsyncStorage.multiRemove(await listPrefixedKeys()),
  };
}
