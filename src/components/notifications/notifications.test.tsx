import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Switch } from 'react-native';

import { buildAlarm } from '../../../test/factories/core';
import { buildPushMessage } from '../../../test/factories/staff';
import { openDestination, pressButton, submitDialog } from '../../../test/interactions';
import {
  renderApp,
  restartApp,
  server,
  serverData,
  services,
  setOnline,
} from '../../../test/renderApp';

async function receivePush() {
  server.emitEvent('push', buildPushMessage());
  await screen.findByText('Alarm: Chiller 1');
}

beforeEach(() => {
  serverData.alarms = [buildAlarm()];
});

test('a push opens its alarm, also on a device without a token', async () => {
  services.push.deviceToken = null;
  await renderApp();
  await receivePush();
  await pressButton(/Alarm: Chiller 1/);
  expect(await screen.findByRole('heading', { name: 'Temperature high' })).toBeOnTheScreen();
});

test('a notification that launches the app opens its alarm', async () => {
  services.push.openMessage(buildPushMessage());
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Temperature high' })).toBeOnTheScreen();
});

test('the token is registered again on reconnect', async () => {
  await renderApp();
  await waitFor(() => expect(services.push.registeredTokens).toHaveLength(1));
  setOnline(false);
  setOnline(true);
  await waitFor(() => expect(services.push.registeredTokens).toHaveLength(2));
});

test('notifications survive a restart', async () => {
  await renderApp();
  await receivePush();
  await restartApp();
  expect(services.push.presentedMessages).toHaveLength(1);
});

test('signing out dismisses the notifications', async () => {
  await renderApp();
  await receivePush();
  await openDestination('Settings');
  await pressButton('Sign out');
  await submitDialog('Sign out');
  await waitFor(() => expect(services.push.presentedMessages).toEqual([]));
});

test('a refused permission is not requested again', async () => {
  Object.assign(services.push, { permission: 'undetermined', promptResult: 'denied' });
  await renderApp();
  await restartApp();
  await openDestination('Alarms');
  await screen.findByText(/Notifications are off/);
  expect(services.push.promptCount).toBe(1);
});

test('the hint about a denied permission disappears once it is granted', async () => {
  services.push.permission = 'denied';
  await renderApp();
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  await openDestination('Alarms');
  await screen.findByText(/Notifications are off/);

  services.push.permission = 'granted';
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('an admin gets neither the prompt nor the switches', async () => {
  services.push.permission = 'undetermined';
  await renderApp({ role: 'admin' });
  await openDestination('Settings');
  await screen.findByText(/Administrators receive no push notifications/);
  expect(screen.queryByLabelText('Alarm notifications')).toBeNull();
  expect(services.push.promptCount).toBe(0);
});

test('a preference changed offline shows at once and is sent on reconnect', async () => {
  await renderApp();
  await openDestination('Settings');
  setOnline(false);
  fireEvent(await screen.findByLabelText('Offline notifications'), 'valueChange', false);
  await screen.findAllByText('To send');
  // toBeChecked does not recognize the switch of Android.
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)).toEqual([true, false]);
  setOnline(true);
  await waitFor(() =>
    expect(serverData.profile).toMatchObject({
      isAlarmPushEnabled: true,
      isOfflinePushEnabled: false,
    }),
  );
});
