import { setImmediate } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { persistSessionChanges, restoreSession } from './persistence';
import { buildProfile } from '../../../test/factories/core';
import { endSession, startSession, useSessionStore } from '../../stores/sessionStore';

function signIn(userId: string) {
  startSession({
    serverUrl: 'https://server',
    token: `token-${userId}`,
    profile: buildProfile({ userId }),
  });
}

/** Signs `user-1` in, runs `changeSession` while the disk is full, and restarts. */
async function restoreAfterFailedWrites(changeSession: () => void) {
  let storedToken = null;
  const tokenStorage = {
    loadToken: async () => storedToken,
    saveToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
  const unsubscribe = persistSessionChanges(tokenStorage);
  signIn('user-1');
  await setImmediate();

  jest.spyOn(console, 'error').mockImplementation();
  const failWrite = () => Promise.reject(new Error('The disk is full'));
  jest.mocked(AsyncStorage.removeItem).mockImplementationOnce(failWrite);
  await jest.mocked(AsyncStorage.setItem).withImplementation(failWrite, async () => {
    changeSession();
    await setImmediate();
  });

  unsubscribe();
  endSession();
  await restoreSession(tokenStorage);
  return useSessionStore.getState().session;
}

test('a sign-out on a full disk is not undone by a restart', async () => {
  expect(await restoreAfterFailedWrites(endSession)).toBeNull();
});

test("the next user's token is not restored with the previous user's account", async () => {
  const session = await restoreAfterFailedWrites(() => {
    endSession();
    signIn('user-2');
  });
  expect(session).toBeNull();
});
