// The server's time, estimated from its responses, for a device whose own clock is wrong.
import { clampNumber } from './numbers';

// The header has whole seconds, and the server renews it once a second.
const DATE_HEADER_MAX_AGE_MS = 2000;

let offsetMs = 0;

/** Converts `deviceTime`, in Unix milliseconds. It is unchanged until the server has answered. */
export function getServerTime(deviceTime = Date.now()): number {
  return deviceTime + offsetMs;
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
  offsetMs = clampNumber(
    offsetMs,
    serverTime - Date.now(),
    serverTime + DATE_HEADER_MAX_AGE_MS - sentAt,
  );
}
