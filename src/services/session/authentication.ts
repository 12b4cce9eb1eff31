import {
  getAccountSession,
  replaceToken,
  startSession,
  updateSession,
} from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import type { CodeSignIn, PasswordSignIn, TokenRead } from '../../types/api';
import { AppError, getFailure } from '../../utils/errors';
import * as api from '../api';

export async function signInWithPassword(serverUrl: string, body: PasswordSignIn): Promise<void> {
  const { data } = await api
    .signInWithPassword({ baseURL: serverUrl, body })
    .catch(explainMissingRoute);
  await completeSignIn(serverUrl, data);
}

export async function requestSignInCode(serverUrl: string, email: string): Promise<void> {
  await api.requestSignInCode({ baseURL: serverUrl, body: { email } }).catch(explainMissingRoute);
}

export async function signInWithCode(serverUrl: string, body: CodeSignIn): Promise<void> {
  const { data } = await api.signInWithCode({ baseURL: serverUrl, body });
  await completeSignIn(serverUrl, data);
}

export async function renewToken(accountKey: string): Promise<void> {
  const previousToken = getAccountSession(accountKey)?.token;
  const { data } = await api.renewToken();
  // A password change during the request revokes the renewed token along with `previousToken`.
  if (getAccountSession(accountKey)?.token === previousToken)
    updateSession(accountKey, { token: data.accessToken });
}

/** Signs the user out on every other device. */
export function setPassword(accountKey: string, password: string): Promise<void> {
  return replaceToken(accountKey, async () => {
    const { data } = await api.setPassword({ body: { password } });
    return data.accessToken;
  });
}

/** Reloads the role and scope, and tells the server in which language to write to the user. */
export async function synchronizeProfile(accountKey: string): Promise<void> {
  const { language } = useSettingsStore.getState();
  const { data: profile } = await api.updateProfile({ body: { language } });
  updateSession(accountKey, { profile });
}

async function completeSignIn(serverUrl: string, { accessToken }: TokenRead): Promise<void> {
  const { data: profile } = await api.getProfile({ baseURL: serverUrl, auth: accessToken });
  useSettingsStore.setState({ lastServerUrl: serverUrl });
  startSession({ serverUrl, token: accessToken, profile });
}

function explainMissingRoute(error: unknown): never {
  const { status } = getFailure(error);
  throw status === 404 || status === 405 ? new AppError('not_a_server', status) : error;
}
