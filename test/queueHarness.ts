// A queue on real storage, whose sender a test scripts. Importing this module enables fake timers.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAccountStorage } from '../src/services/account/accountStorage';
import { ActionQueue, type QueueOptions } from '../src/services/queue/ActionQueue';

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

export const queueStorage = createAccountStorage('user@server', 'queue');

export function openQueue(options: Partial<QueueOptions>) {
  return ActionQueue.open({
    storage: queueStorage,
    sendAction: async () => undefined,
    releaseAction: async () => undefined,
    isOffline: () => false,
    onSettled: () => undefined,
    ...options,
  });
}

export function buildAction(subject: string, recordIds = [subject], payload = {}) {
  return { kind: 'resolveAlarm' as const, subject, recordIds, payload };
}

/** Advances time past every backoff that five attempts can take. */
export function runRetries() {
  return jest.advanceTimersByTimeAsync(120_000);
}
