import { renewToken, setPassword } from './authentication';
import { buildProfile } from '../../../test/factories/core';
import { FakeServer, Refusal } from '../../../test/FakeServer';
import { getAccountKey, startSession, useSessionStore } from '../../stores/sessionStore';
import * as api from '../api';

const server = new FakeServer();
let accountKey: string;

function sendRefusedRequest() {
  return expect(api.getProfile()).rejects.toMatchObject({ status: 401 });
}

beforeAll(() => server.start());
afterAll(() => server.stop());
beforeEach(() => {
  const session = { serverUrl: server.url, token: 'old-token', profile: buildProfile() };
  accountKey = getAccountKey(session);
  startSession(session);
  server.handle(api.setPassword, () => ({ accessToken: 'new-token' }));
  server.handle(api.getProfile, () => {
    throw new Refusal(401, 'invalid_token');
  });
});

test('a refusal of the old token during a password change keeps the session', async () => {
  server.handle(api.setPassword, async () => {
    await sendRefusedRequest();
    return { accessToken: 'new-token' };
  });
  await setPassword(accountKey, 'a password');
  expect(useSessionStore.getState().session.token).toBe('new-token');
});

test('a refusal during a failed password change ends the session', async () => {
  server.handle(api.setPassword, async () => {
    await sendRefusedRequest();
    throw new Refusal(502, 'http_502');
  });
  await expect(setPassword(accountKey, 'a password')).rejects.toMatchObject({ status: 502 });
  expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
});

test('a renewal that started before a password change does not replace the new token', async () => {
  server.handle(api.renewToken, async () => {
    await setPassword(accountKey, 'a password');
    return { accessToken: 'revoked-token' };
  });
  await renewToken(accountKey);
  expect(useSessionStore.getState().session.token).toBe('new-token');
});
