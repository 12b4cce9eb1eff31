// Renders the whole app against a fake server. Importing this module starts and resets that server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Dimensions } from 'react-native';

import { createServerData, handleCoreRoutes } from './coreRoutes';
import { FakeServer } from './FakeServer';
import { App } from '../App';
import { FakePushService } from '../dev/FakePushService';
import { useConnectionStore } from '../src/stores/connectionStore';
import { endSession, startSession } from '../src/stores/sessionStore';
import { useSettingsStore } from '../src/stores/settingsStore';
import { hideToast } from '../src/stores/toastStore';
import type { Role } from '../src/types/api';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

function createServices() {
  let storedToken = null;
  return {
    tokenStorage: {
      loadToken: async () => storedToken,
      saveToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    push: new FakePushService(),
    // Fire `confirm` on the first, and `scan` on the second.
    DatePicker: (props) => createElement('DatePicker', { testID: 'date-picker', ...props }),
    QrScanner: (props) => createElement('QrScanner', { testID: 'qr-scanner', ...props }),
    createUploadPart: async (dataUri) => new Blob([dataUri]),
    openSystemSettings: jest.fn(async () => undefined),
    allowsHttp: true,
  };
}

export const server = new FakeServer();
export const serverData = createServerData();
export const services = createServices();

beforeAll(() => server.start());
afterAll(() => server.stop());
beforeEach(async () => {
  // Responses arrive from a real socket at any time, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  endSession();
  hideToast();
  useConnectionStore.setState({ hasNetwork: true, socketStatus: 'connecting' });
  await AsyncStorage.clear();
  useSettingsStore.setState({ language: 'en', lastServerUrl: server.url });
  server.reset();
  handleCoreRoutes(server, Object.assign(serverData, createServerData()));
  Object.assign(services, createServices());
});

export function resizeWindow(size: keyof typeof WINDOW_SIZES) {
  act(() => Dimensions.set({ window: { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 } }));
}

export function renderSignedOutApp() {
  resizeWindow('phone');
  render(<App services={services} />);
}

/** Renders the app signed in as `serverData.profile`, and waits until its socket is connected. */
export async function renderApp({
  role,
  size = 'phone',
}: { role?: Role; size?: keyof typeof WINDOW_SIZES } = {}) {
  serverData.profile.role = role ?? serverData.profile.role;
  resizeWindow(size);
  render(<App services={services} />);
  act(() =>
    startSession({ serverUrl: server.url, token: 'token-1', profile: { ...serverData.profile } }),
  );
  await waitFor(() => expect(useConnectionStore.getState().socketStatus).toBe('connected'));
}

/** Starts the app again with nothing but what it has stored on the device. */
export async function restartApp() {
  await act(async () => screen.unmount());
  endSession();
  render(<App services={services} />);
  await screen.findAllByRole('tab');
}

export function setOnline(isOnline: boolean) {
  server.setReachable(isOnline);
  act(() => useConnectionStore.setState({ hasNetwork: isOnline }));
}
