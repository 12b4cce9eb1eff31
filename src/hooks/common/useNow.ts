import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getServerTime } from '../../utils/serverClock';

/** Returns the time in Unix milliseconds, updated every `intervalMs` while the screen is in view. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);
  useFocusEffect(
    useCallback(() => {
      setNow(getServerTime());
      const timer = setInterval(() => setNow(getServerTime()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return now;
}
