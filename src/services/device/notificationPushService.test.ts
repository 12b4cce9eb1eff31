import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationPushService as push } from './notificationPushService';
import { buildPushMessage } from '../../../test/factories/staff';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<string, jest.Mock>;
const [[{ handleNotification }]] = native.setNotificationHandler.mock.calls;
const handler = jest.fn();
let message = buildPushMessage();

function buildNotification(trigger: object | null) {
  const { title, body, ...data } = message;
  return { request: { identifier: 'vendor-id', trigger, content: { title, body, data } } };
}

beforeAll(() => void push.onReceive(handler));
beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  message = buildPushMessage({ id: randomUUID() });
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test.each([
  ['ios', true],
  ['android', false],
] as const)(
  'on %s a foreground push sounds without a system banner',
  async (os, shouldShowList) => {
    jest.replaceProperty(Platform, 'OS', os);
    await push.presentMessage(message);
    expect(await handleNotification(buildNotification(null))).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: true,
      shouldShowList,
    });
  },
);

test('on Android a push uses a channel of high importance', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await push.presentMessage(message);
  const [[{ trigger }]] = native.scheduleNotificationAsync.mock.calls;
  expect(native.setNotificationChannelAsync.mock.calls).toMatchObject([
    [trigger.channelId, { name: 'Alarms', importance: Notifications.AndroidImportance.HIGH }],
  ]);
});

test('a push that also arrives through the relay is shown once', async () => {
  await push.presentMessage(message);
  const behavior = await handleNotification(buildNotification({ type: 'push' }));
  expect(behavior).toMatchObject({ shouldPlaySound: false, shouldShowList: false });
  expect(handler.mock.calls).toEqual([[message]]);
});

test('without the permission a push still reaches the app', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await push.presentMessage(message);
  expect(handler.mock.calls).toEqual([[message]]);
});

test('the notification that launched the app opens once', () => {
  const response = { notification: buildNotification(null) };
  native.getLastNotificationResponse.mockReturnValue(response);
  push.onOpen(handler);
  const [[listener]] = native.addNotificationResponseReceivedListener.mock.calls;
  listener(response);
  expect(handler.mock.calls).toEqual([[message]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a denied status counts as a refusal only after the prompt', async () => {
  const permission = { status: 'denied', canAskAgain: true };
  native.getPermissionsAsync.mockResolvedValue(permission);
  native.requestPermissionsAsync.mockResolvedValue(permission);
  expect(await push.getPermission()).toBe('undetermined');
  await push.requestPermission();
  expect(await push.getPermission()).toBe('denied');
});

test('a device that cannot get a token has none', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));
  expect(await push.getDeviceToken()).toBeNull();
});
