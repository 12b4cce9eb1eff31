import * as Notifications from 'expo-notifications';

import type { PushMessage, PushService } from '../../types/deviceServices';

const receiveHandlers = new Set<(message: PushMessage) => void>();

export const notificationPushService: PushService = {
  register: () => Promise.resolve(),
  onReceive(handler) {
    receiveHandlers.add(handler);
    return () => receiveHandlers.delete(handler);
  },
  onOpen: () => () => undefined,
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  getDeviceToken: () => Promise.resolve(null),
  presentMessage: (message) =>
    Promise.resolve(receiveHandlers.forEach((handler) => handler(message))),
};
