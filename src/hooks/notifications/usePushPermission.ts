import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { logPushError } from './usePushDelivery';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { PushPermission } from '../../types/deviceServices';

/** Reads the permission when the screen comes into view, and on return from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDeviceServices();
  const [permission, setPermission] = useState<PushPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void =>
        void push.getPermission().then(setPermission, logPushError);
      readPermission();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') readPermission();
      });
      return () => subscription.remove();
    }, [push]),
  );
  return permission;
}
