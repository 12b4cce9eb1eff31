import { create } from 'zustand';

import type { GetProfileResponse } from '../types/api';

export type Profile = GetProfileResponse;

export interface Session {
  serverUrl: string;
  token: string;
  profile: Profile;
}

interface SessionState {
  session: Session | null;
  /** Whether the last session was ended by the server, not by the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

/** The tokens that the server refused during `replaceToken`; null at any other time. */
let deferredRefusedTokens: Set<string> | null = null;

/** Identifies whose cache, queue and drafts are meant on a shared device. */
export function getAccountKey({ serverUrl, profile }: Session): string {
  return `${profile.userId}@${serverUrl}`;
}

/** Returns the current session only if it belongs to `accountKey`. */
export function getAccountSession(accountKey: string): Session | null {
  const { session } = useSessionStore.getState();
  return session && getAccountKey(session) === accountKey ? session : null;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function updateSession(accountKey: string, changes: Partial<Session>): void {
  const session = getAccountSession(accountKey);
  if (session) useSessionStore.setState({ session: { ...session, ...changes } });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
}

/** Ends the session if `refusedToken` is its token. A late refusal of an older one is ignored. */
export function expireSession(refusedToken: string): void {
  if (deferredRefusedTokens) {
    deferredRefusedTokens.add(refusedToken);
  } else if (useSessionStore.getState().session?.token === refusedToken) {
    useSessionStore.setState({ session: null, hasExpired: true });
  }
}

/**
 * Stores the result of `requestToken`, a call that revokes the current token. A refusal of that
 * token can arrive before the result does, so refusals are evaluated only after the call has ended.
 */
export async function replaceToken(
  accountKey: string,
  requestToken: () => Promise<string>,
): Promise<void> {
  const refusedTokens = new Set<string>();
  deferredRefusedTokens = refusedTokens;
  try {
    updateSession(accountKey, { token: await requestToken() });
  } finally {
    deferredRefusedTokens = null;
    refusedTokens.forEach(expireSession);
  }
}
