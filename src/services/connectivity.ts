import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectionStore } from '../stores/connectionStore';
import type { Unsubscribe } from '../types/deviceServices';

/** Follows the device's network, and refetches stale queries when the app returns to the front. */
export function monitorConnectivity(): Unsubscribe {
  // NetInfo's default probe calls a Google host. The socket shows whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ hasNetwork: isConnected !== false }),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
