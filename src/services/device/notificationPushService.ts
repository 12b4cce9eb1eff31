import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { i18n } from '../../i18n';
import type {
  PushMessage,
  PushPermission,
  PushService,
  Unsubscribe,
} from '../../types/deviceServices';
import { registerPushToken } from '../api';

type Handler = (message: PushMessage) => void;

const CHANNEL_ID = 'alarms';
const PERMISSION_REQUESTED_KEY = 'hasRequestedPushPermission';
const MAX_RECENT_ID_COUNT = 200;

const receiveHandlers = new Set<Handler>();
// A push can arrive both over the socket and through the operator's relay.
let recentMessageIds: string[] = [];

Notifications.setNotificationHandler({
  handleNotification: (notification) => Promise.resolve(handleForegroundNotification(notification)),
});

export const notificationPushService: PushService = {
  async register(token) {
    await registerPushToken({ body: { token } });
  },
  onReceive(handler) {
    receiveHandlers.add(handler);
    return () => receiveHandlers.delete(handler);
  },
  onOpen: subscribeToResponses,
  getPermission,
  requestPermission,
  getDeviceToken,
  presentMessage,
  dismissMessages: Notifications.dismissAllNotificationsAsync,
};

function parseMessage({ request }: Notifications.Notification): PushMessage | null {
  const { title, body, data } = request.content;
  if (typeof data?.alarmId !== 'string') return null;
  return {
    id: typeof data.id === 'string' ? data.id : request.identifier,
    title: title ?? '',
    body: body ?? '',
    alarmId: data.alarmId,
    severity: data.severity === 'offline' ? 'offline' : 'alarm',
  };
}

/** Passes `message` to the handlers. Returns false if it is a duplicate. */
function receiveMessage(message: PushMessage): boolean {
  if (recentMessageIds.includes(message.id)) return false;
  recentMessageIds = [...recentMessageIds, message.id].slice(-MAX_RECENT_ID_COUNT);
  if (AppState.currentState !== 'background')
    receiveHandlers.forEach((handler) => handler(message));
  return true;
}

async function presentMessage(message: PushMessage): Promise<void> {
  if (!receiveMessage(message) || (await getPermission()) !== 'granted') return;
  const { id, title, body, alarmId, severity } = message;
  await configureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, alarmId, severity } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function handleForegroundNotification(
  notification: Notifications.Notification,
): Notifications.NotificationBehavior {
  const { trigger } = notification.request;
  const isRemote = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const message = parseMessage(notification);
  const isDuplicate = message !== null && isRemote && !receiveMessage(message);
  // The app shows its own banner for a message.
  const shouldShowBanner = message === null;
  return {
    shouldShowBanner,
    // Android shows a banner for every audible notification that it lists.
    shouldShowList: Platform.OS === 'android' ? shouldShowBanner : !isDuplicate,
    shouldPlaySound: !isDuplicate,
    shouldSetBadge: false,
  };
}

function subscribeToResponses(handler: Handler): Unsubscribe {
  let lastMessageId: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const message = response && parseMessage(response.notification);
    if (!message) return;
    // Otherwise the next user to sign in would open it again.
    Notifications.clearLastNotificationResponse();
    if (message.id !== lastMessageId) handler(message);
    lastMessageId = message.id;
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app can precede the listener, or reach it as well.
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android reports the same state before its first prompt as after a first refusal.
  const hasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !hasRequested ? 'undetermined' : status;
}

async function requestPermission(): Promise<PushPermission> {
  // Android prompts only for an app that has a channel.
  await configureChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return status;
}

async function getDeviceToken(): Promise<string | null> {
  try {
    return String((await Notifications.getDevicePushTokenAsync()).data);
  } catch {
    // Android has no token in Expo Go or without Firebase. Pushes still arrive over the socket.
    return null;
  }
}

/** Creates the Android channel, or renames it in the current language. */
async function configureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common.destinations.Alarms'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}
