// The server's time, estimated from its responses, for a device whose own clock is wrong.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { clampNumber } from './numbers';

const STORAGE_KEY = 'clockOffsetMs';
// The header has whole seconds, and the server renews it once a second.
const DATE_HEADER_MAX_AGE_MS = 2000;

/** Undefined until it is measured or restored. */
let offsetMs: number | undefined;

/** Converts `deviceTime`, in Unix milliseconds. It is unchanged until the offset is known. */
export function getServerTime(deviceTime = Date.now()): number {
  return deviceTime + (offsetMs ?? 0);
}

/** Returns `getServerTime()` as ISO text. */
export function getServerInstant(): string {
  return new Date(getServerTime()).toISOString();
}

/** Takes the `Date` header of the response to a request that was sent at device time `sentAt`. */
export function synchronizeClock(dateHeader: string, sentAt: number): void {
  const serverTime = Date.parse(dateHeader);
  if (Number.isNaN(serverTime)) return;
  // The header was written between `sentAt` and now. An offset that agrees with that is kept.
  const measuredOffsetMs = clampNumber(
    offsetMs ?? 0,
    serverTime - Date.now(),
    serverTime + DATE_HEADER_MAX_AGE_MS - sentAt,
  );
  if (measuredOffsetMs === offsetMs) return;
  offsetMs = measuredOffsetMs;
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch((error: unknown) =>
    console.error('Failed to store the clock offset', error),
  );
}

/** Loads the last measured offset, for a start without a connection. A newer one is kept. */
export async function restoreClockOffset(): Promise<void> {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY);
  offsetMs ??= Number(storedText ?? 0);
}
