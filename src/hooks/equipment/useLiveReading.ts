import { useLiveValueStore } from '../../stores/liveValueStore';
import type { PointRead, ReadingRead } from '../../types/api';

/** Returns the newest known reading of `point`. An update re-renders only the calling component. */
export function useLiveReading({ id, lastAt, lastValue }: PointRead): ReadingRead | undefined {
  const liveReading = useLiveValueStore((readings) => readings[id]);
  if (lastAt === null || lastValue === null) return liveReading;
  return liveReading && Date.parse(liveReading.ts) >= Date.parse(lastAt)
    ? liveReading
    : { ts: lastAt, value: lastValue };
}
