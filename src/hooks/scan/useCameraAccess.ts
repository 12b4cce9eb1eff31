import { getCameraPermissionsAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { requestCameraAccess } from '../../services/images/imagePicker';

/** Asks for the camera permission. Returns whether it is granted, or null until that is known. */
export function useCameraAccess(): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const markDenied = (): void => setIsGranted(false);
    requestCameraAccess().then(setIsGranted, markDenied);
    // The user may return from the system's settings with another permission.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        getCameraPermissionsAsync().then(({ granted }) => setIsGranted(granted), markDenied);
    });
    return () => subscription.remove();
  }, []);

  return isGranted;
}
