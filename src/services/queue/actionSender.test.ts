import { createActionSender } from './actionSender';
import { buildProfile } from '../../../test/factories/core';
import { startSession } from '../../stores/sessionStore';
import { createAccountStorage } from '../account/accountStorage';
import { client } from '../api/generated/client.gen';

const SERVER_URL = 'https://first.example';
const ACCOUNT_KEY = `user-1@${SERVER_URL}`;
const ACTION = {
  id: 'key',
  kind: 'acknowledgeAlarms',
  payload: { body: { alarmIds: ['a'] } },
} as never;

const images = createAccountStorage(ACCOUNT_KEY, 'images');
const { sendAction, releaseAction } = createActionSender(ACCOUNT_KEY, { images } as never);

function signIn(userId: string, serverUrl: string) {
  startSession({ serverUrl, token: 'token', profile: buildProfile({ userId }) });
}

function stubResponse(contentType: string, data: string) {
  client.setConfig({
    adapter: async (config) => ({
      config,
      status: 200,
      statusText: 'OK',
      headers: { 'content-type': contentType },
      data,
    }),
  });
}

beforeEach(() => {
  signIn('user-1', SERVER_URL);
  stubResponse('application/json', '{"changedCount":1}');
});

test('an action is sent while its account is signed in', async () => {
  expect(await sendAction(ACTION)).toEqual({ changedCount: 1 });
});

test.each([
  ['another user', 'user-2', SERVER_URL],
  ['the same user id on another server', 'user-1', 'https://second.example'],
])('an action is not sent as %s', async (_name, userId, serverUrl) => {
  signIn(userId, serverUrl);
  await expect(sendAction(ACTION)).rejects.toMatchObject({ status: 401 });
});

test("a captive portal's page does not count as delivery", async () => {
  stubResponse('text/html', '<h1>Sign in to Wi-Fi</h1>');
  await expect(sendAction(ACTION)).rejects.toMatchObject({ code: 'network' });
});

test("releasing an upload removes the device's copy of the image", async () => {
  await images.setItem('image-1', 'data:image/jpeg;base64,a');
  await releaseAction({ kind: 'uploadImage', payload: { id: 'image-1' } } as never);
  expect(await images.listEntries()).toEqual([]);
});
