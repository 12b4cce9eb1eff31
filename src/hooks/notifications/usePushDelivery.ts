import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useConnectionStore } from '../../stores/connectionStore';
import { getAccountSession } from '../../stores/sessionStore';
import type { PushService } from '../../types/deviceServices';
import { ignoreAppError } from '../../utils/errors';
import { useProfile } from '../session/useProfile';

/** Connects the device's `PushService` to the signed-in account. */
export function usePushDelivery(): void {
  const { push } = useDeviceServices();
  const { key: accountKey, realtime } = useAccount();
  const { isAdmin, projectIds } = useProfile();
  const isConnected = useConnectionStore(({ socketStatus }) => socketStatus === 'connected');
  const isRecipient = !isAdmin && projectIds.length > 0;

  // An admin registers too, which takes the token from the previous user of a shared device.
  useEffect(() => {
    if (isConnected) registerDevice(push, accountKey).catch(ignoreAppError);
  }, [push, accountKey, isConnected]);

  // The prompt appears once per device, so it is kept for a user who receives pushes.
  useEffect(() => {
    if (isRecipient) requestPermissionOnce(push).catch(logPushError);
  }, [push, isRecipient]);

  useEffect(() => {
    const unsubscribe = realtime.onEvent('push', (message) => {
      push.presentMessage(message).catch(logPushError);
    });
    return () => {
      unsubscribe();
      // Android also unmounts the app when its activity ends, which must keep the notifications.
      if (!getAccountSession(accountKey)) push.dismissMessages().catch(logPushError);
    };
  }, [push, accountKey, realtime]);
}

async function registerDevice(push: PushService, accountKey: string): Promise<void> {
  const token = await push.getDeviceToken();
  if (token && getAccountSession(accountKey)) await push.register(token);
}

async function requestPermissionOnce(push: PushService): Promise<void> {
  if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
}

export function logPushError(error: unknown): void {
  console.warn('A call to PushService failed', error);
}
