import { PermissionStatus, useCameraPermissions } from 'expo-image-picker';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Access is neither granted nor denied until the user has been asked. */
interface CameraAccess {
  isGranted: boolean;
  isDenied: boolean;
  /** Resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
}

export function useCameraAccess({ requestsOnMount = false } = {}): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions({
    request: requestsOnMount,
  });

  useEffect(() => {
    // The user may return from the system's settings with another permission.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  return {
    isGranted: permission?.status === PermissionStatus.GRANTED,
    isDenied: permission?.status === PermissionStatus.DENIED,
    requestAccess: async () => (await requestPermission()).granted,
  };
}
