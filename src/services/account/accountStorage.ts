import { listKeys, readValue, removeValues, writeValue } from './chunkedStorage';
import { getAccountSession } from '../../stores/sessionStore';
import { AppError } from '../../utils/errors';

type Entry = [key: string, value: string];

/** A part of AsyncStorage that belongs to one account and one purpose. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listEntries: () => Promise<Entry[]>;
  clear: () => Promise<void>;
}

export function createAccountStorage(
  accountKey: string,
  area: 'cache' | 'queue' | 'drafts' | 'images',
): AccountStorage {
  const prefix = `${accountKey}|${area}|`;
  const hasPrefix = (key: string): boolean => key.startsWith(prefix);

  async function readEntry(prefixedKey: string): Promise<Entry | null> {
    const value = await readValue(prefixedKey);
    return value === null ? null : [prefixedKey.slice(prefix.length), value];
  }

  return {
    getItem: (key) => readValue(prefix + key),
    setItem: (key, value) =>
      writeValue(prefix + key, value).catch(() => {
        throw new AppError('storage');
      }),
    removeItem: (key) => removeValues((prefixedKey) => prefixedKey === prefix + key),
    async listEntries() {
      const entries = await Promise.all((await listKeys()).filter(hasPrefix).map(readEntry));
      return entries.filter((entry) => entry !== null);
    },
    clear: () => removeValues(hasPrefix),
  };
}

/** The query cache saves after a delay. A save that comes after the sign-out is dropped. */
export function createCacheStorage(accountKey: string): AccountStorage {
  const storage = createAccountStorage(accountKey, 'cache');
  return {
    ...storage,
    async setItem(key, value) {
      if (getAccountSession(accountKey)) await storage.setItem(key, value);
    },
  };
}
