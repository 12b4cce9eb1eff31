import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Returns the time in Unix milliseconds, updated every `intervalMs` while the screen is in view. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return now;
}
