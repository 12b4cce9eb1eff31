import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { CameraQrScanner } from './CameraQrScanner';
import { NativeDatePicker } from './NativeDatePicker';
import { notificationPushService } from './notificationPushService';
import type { DeviceServices } from '../../types/deviceServices';

const TOKEN_KEY = 'accessToken';

export const deviceServices: DeviceServices = {
  tokenStorage: {
    loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },
  push: notificationPushService,
  DatePicker: NativeDatePicker,
  QrScanner: CameraQrScanner,
  // React Native's FormData takes this descriptor where a browser's takes a Blob.
  createUploadPart: (uri) =>
    Promise.resolve({ uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob),
  openSystemSettings: () => Linking.openSettings(),
};
