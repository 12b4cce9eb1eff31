// The development entry: the real services on a device, and stand-ins in a browser.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createBrowserServices } from './browser/browserServices';
import { addPreviewStyles } from './browser/previewStyles';

const DevelopmentApp = lazy(async () => {
  const isBrowser = Platform.OS === 'web';
  if (isBrowser) addPreviewStyles();
  // The API runs on the machine that serves this bundle.
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const services = {
    // Importing the native modules has side effects, so a browser must not load them.
    ...(isBrowser
      ? createBrowserServices()
      : (await import('../src/services/device')).deviceServices),
    defaultServerUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`,
    allowsHttp: true,
  };
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
