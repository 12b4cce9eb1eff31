// Keeps the session across restarts: the token in secure storage, the rest in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { startSession, useSessionStore, type Session } from '../../stores/sessionStore';
import type { TokenStorage, Unsubscribe } from '../../types/deviceServices';

const STORAGE_KEY = 'session';
const FORMAT_VERSION = 1;

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token, storedSession] = await Promise.all([
    tokenStorage.loadToken(),
    AsyncStorage.getItem(STORAGE_KEY),
  ]);
  if (token && storedSession) {
    const { serverUrl, profile } = JSON.parse(storedSession) as Omit<Session, 'token'>;
    startSession({ serverUrl, profile, token });
  }
}

export function persistSessionChanges(tokenStorage: TokenStorage): Unsubscribe {
  // Writes are chained, so that a sign-out cannot be overtaken by an earlier save.
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ session }) => {
    lastWrite = lastWrite
      .then(() => writeSession(session, tokenStorage))
      .catch((error: unknown) => console.error('Failed to persist the session', error));
  });
}

// A failed write must not leave one user's token beside the details of another, so the token is
// saved last and deleted first.
async function writeSession(session: Session | null, tokenStorage: TokenStorage): Promise<void> {
  if (session) {
    const { token, ...details } = session;

    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ version: FORMAT_VERSION, ...details }),
    );
    await tokenStorage.saveToken(token);
  } else {
    await tokenStorage.deleteToken().finally(() => AsyncStorage.removeItem(STORAGE_KEY));
  }
}
