// AsyncStorage for values of any length. Android cannot read a row of more than about 2 MB, so there
// a longer value is stored as several rows, in one transaction.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// A UTF-16 code unit takes up to three bytes in the database.
const ANDROID_CHUNK_LENGTH = 600_000;
const CHUNK_SUFFIX_PATTERN = /\|chunk:\d+$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function getChunkLength(): number {
  return Platform.OS === 'android' ? ANDROID_CHUNK_LENGTH : Infinity;
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}|chunk:${index}`;
}

/** Only the last chunk is shorter than `getChunkLength()`. It can be empty. */
function splitIntoChunks(value: string): string[] {
  const length = getChunkLength();
  if (value.length < length) return [value];
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const end = HIGH_SURROGATE_PATTERN.test(value.charAt(length - 1)) ? length + 1 : length;
  return [value.slice(0, end), ...splitIntoChunks(value.slice(end))];
}

export async function readValue(key: string): Promise<string | null> {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await AsyncStorage.getItem(getChunkKey(key, chunks.length));
    if (chunk === null && chunks.length === 0) return null;
    chunks.push(chunk ?? '');
    if (!chunk || chunk.length < getChunkLength()) return chunks.join('');
  }
}

export function writeValue(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  if (chunks.length === 1) return AsyncStorage.setItem(key, value);
  return AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk]));
}

export async function listKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => !CHUNK_SUFFIX_PATTERN.test(key));
}

export async function removeValues(isMatch: (key: string) => boolean): Promise<void> {
  const chunkKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    chunkKeys.filter((chunkKey) => isMatch(chunkKey.replace(CHUNK_SUFFIX_PATTERN, ''))),
  );
}
