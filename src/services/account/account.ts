// Everything that exists once per signed-in user: cache, queue, drafts and socket.
import type { QueryClient } from '@tanstack/react-query';

import { createAccountStorage, createCacheStorage, type AccountStorage } from './accountStorage';
import { createQueryClient } from './queryCache';
import { selectIsOffline, useConnectionStore } from '../../stores/connectionStore';
import { useLiveValueStore } from '../../stores/liveValueStore';
import { setProjectFilter } from '../../stores/projectFilterStore';
import { endSession, getAccountSession } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { hideToast } from '../../stores/toastStore';
import type { DeviceServices } from '../../types/deviceServices';
import { ignoreAppError } from '../../utils/errors';
import { restoreClockOffset } from '../../utils/serverClock';
import { HOUR_MS } from '../../utils/time';
import * as api from '../api';
import { ActionQueue } from '../queue/ActionQueue';
import { createActionSender } from '../queue/actionSender';
import { refetchOnEvents } from '../realtime/liveQueries';
import { RealtimeConnection } from '../realtime/RealtimeConnection';
import { renewToken, synchronizeProfile } from '../session/authentication';

const TOKEN_RENEWAL_INTERVAL_MS = 6 * HOUR_MS;

export interface Account {
  key: string;
  queryClient: QueryClient;
  queue: ActionQueue;
  realtime: RealtimeConnection;
  /** Unfinished input. Like the queue and the images, it outlives a sign-out. */
  drafts: AccountStorage;
  /** Images that wait for their upload, as data URIs by image id. */
  images: AccountStorage;
  close: () => void;
}

export async function openAccount(key: string, services: DeviceServices): Promise<Account> {
  await restoreClockOffset();
  const queryClient = createQueryClient(createCacheStorage(key));
  const images = createAccountStorage(key, 'images');
  const queue = await ActionQueue.open({
    storage: createAccountStorage(key, 'queue'),
    ...createActionSender(key, { images, services }),
    isOffline: () => selectIsOffline(useConnectionStore.getState()),
    onSettled: () => void queryClient.invalidateQueries(),
    // A write is confirmed once it is stored, and that toast must not stay beside its refusal.
    onFailed: hideToast,
  });

  const refreshProfile = (): void => void synchronizeProfile(key).catch(ignoreAppError);
  const refreshToken = (): void => void renewToken(key).catch(ignoreAppError);

  const realtime = new RealtimeConnection(key);
  realtime.onConnect(() => {
    queue.resume();
    refreshToken();
    refreshProfile();
  });
  realtime.onEvent('access:update', refreshProfile);
  const stopRefetching = refetchOnEvents(realtime, queryClient);
  const renewalTimer = setInterval(refreshToken, TOKEN_RENEWAL_INTERVAL_MS);
  const unsubscribeFromSettings = useSettingsStore.subscribe(refreshProfile);

  function close(): void {
    unsubscribeFromSettings();
    clearInterval(renewalTimer);
    stopRefetching();
    realtime.close();
    queue.close();
    queryClient.clear();
    useLiveValueStore.setState({}, true);
    setProjectFilter(undefined);
  }

  return {
    key,
    queryClient,
    queue,
    realtime,
    drafts: createAccountStorage(key, 'drafts'),
    images,
    close,
  };
}

/** Ends the session and removes the cached data. Unsent work stays for the next sign-in. */
export async function signOut(account: Account): Promise<void> {
  const session = getAccountSession(account.key);
  if (!session) return;
  await account.queryClient.cancelQueries();
  endSession();
  // Revokes the token and unregisters the push token. Offline, the token is only forgotten.
  void api.signOut({ baseURL: session.serverUrl, auth: session.token }).catch(ignoreAppError);
  await createAccountStorage(account.key, 'cache').clear();
}
