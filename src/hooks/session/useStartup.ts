import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { monitorConnectivity } from '../../services/connectivity';
import { persistSessionChanges, restoreSession } from '../../services/session/persistence';
import { useSettingsStore } from '../../stores/settingsStore';
import { fontAssets } from '../../theme';
import type { DeviceServices } from '../../types/deviceServices';

/** Loads fonts, settings and the session behind the splash screen. Returns whether that is done. */
export function useStartup({ tokenStorage }: DeviceServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => monitorConnectivity(), []);
  useEffect(() => persistSessionChanges(tokenStorage), [tokenStorage]);
  useEffect(() => {
    // The app is usable if any of these fails: with system fonts, default settings or a sign-in.
    void Promise.allSettled([
      loadAsync({ ...fontAssets, ...Ionicons.font }),
      Promise.resolve(useSettingsStore.persist.rehydrate()),
      restoreSession(tokenStorage),
    ]).then(() => {
      setIsReady(true);
      return hideAsync();
    });
  }, [tokenStorage]);

  return isReady;
}
