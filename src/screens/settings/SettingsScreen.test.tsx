import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildAlarm, buildProfile } from '../../../test/factories/core';
import { Refusal } from '../../../test/FakeServer';
import {
  openDestination,
  pressButton,
  pressControl,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import {
  renderApp,
  renderSignedOutApp,
  restartApp,
  server,
  serverData,
} from '../../../test/renderApp';
import { createAccountStorage } from '../../services/account/accountStorage';
import * as api from '../../services/api';
import { saveAction } from '../../services/queue/queueStorage';

const getStorage = (area) => createAccountStorage(`user-1@${server.url}`, area);

async function storeActions(kind, payloads) {
  for (const [index, payload] of payloads.entries()) {
    const progress = {
      id: `key-${index}`,
      sequence: index,
      createdAt: Date.now(),
      attempts: 0,
      status: 'pending',
    };
    await saveAction(getStorage('queue'), {
      kind,
      payload,
      subject: 'Pump 2',
      recordIds: [],
      ...progress,
    });
  }
}

function storeAcknowledgements(alarmIds: string[]) {
  serverData.alarms = alarmIds.map((id) => buildAlarm({ id }));
  return storeActions(
    'acknowledgeAlarms',
    alarmIds.map((id) => ({ body: { alarmIds: [id] } })),
  );
}

function refuseAcknowledgements(status: number, code: string) {
  server.handle(api.acknowledgeAlarms, () => {
    throw new Refusal(status, code);
  });
}

async function signIn(accessToken: string) {
  server.handle(api.signInWithPassword, () => ({ accessToken }));
  await typeText('Email', 'user@example.com');
  await typeText('Password', 'a password');
  await pressButton('Sign in');
}

async function signOut() {
  await openDestination('Settings');
  await pressButton('Sign out');
  await submitDialog('Sign out');
}

const listSentKeys = (token: string) =>
  server
    .listRequests(api.acknowledgeAlarms)
    .filter(({ headers }) => headers.authorization === `Bearer ${token}`)
    .map(({ headers }) => headers['idempotency-key']);

test('a change of language reaches the server', async () => {
  await renderApp();
  await openDestination('Settings');
  await pressControl('radio', '中文');
  await waitFor(() => expect(serverData.profile.language).toBe('zh'));
});

test('a refused action is listed with its reason', async () => {
  await storeAcknowledgements(['alarm-1']);
  refuseAcknowledgements(403, 'forbidden');
  await renderApp();
  await pressButton('1 change was not sent');
  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
});

test('signing out warns about unsent work', async () => {
  await storeAcknowledgements(['alarm-1']);
  refuseAcknowledgements(503, 'unavailable');
  await renderApp();
  await openDestination('Settings');
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

test('signing out keeps unsent work and nothing else of the account', async () => {
  await storeAcknowledgements(['alarm-1']);
  refuseAcknowledgements(503, 'unavailable');
  await renderApp();
  await screen.findByText('Riverside Tower');
  await signOut();
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual([
      'settings',
      expect.stringContaining('|queue|'),
    ]),
  );
});

test('a retry after a lost response repeats the idempotency key', async () => {
  await storeAcknowledgements(['alarm-1']);
  refuseAcknowledgements(504, 'gateway_timeout');
  await renderApp();
  await waitFor(() => expect(listSentKeys('token-1')).toEqual(['key-0', 'key-0']));
});

test('four actions queued when the token expired are sent after the next sign-in', async () => {
  await storeAcknowledgements(['a', 'b', 'c', 'd']);
  refuseAcknowledgements(401, 'invalid_token');
  renderSignedOutApp();
  await signIn('expired-token');
  await screen.findByText('Your session has ended. Sign in again.');
  server.handle(api.acknowledgeAlarms, () => ({ changedCount: 1 }));
  await signIn('new-token');
  await waitFor(() =>
    expect(listSentKeys('new-token')).toEqual(['key-0', 'key-1', 'key-2', 'key-3']),
  );
});

test('three photos arrive after an interrupted upload and a restart', async () => {
  const imageIds = ['a', 'b', 'c'];
  await Promise.all(
    imageIds.map((id) => getStorage('images').setItem(id, `data:image/jpeg;base64,${id}`)),
  );
  await storeActions(
    'uploadImage',
    imageIds.map((id) => ({ id, projectId: 'project-1' })),
  );
  server.handle(api.uploadImage, () => {
    throw new Refusal(502, 'bad_gateway');
  });
  await renderApp();

  const uploads = new Map();
  server.handle(api.uploadImage, ({ query, body }) => {
    uploads.set(query.id, body);
    return { id: query.id, width: 1, height: 1 };
  });
  await restartApp();
  await waitFor(() =>
    expect([...uploads.values()]).toEqual(
      imageIds.map((id) => expect.stringContaining(`base64,${id}`)),
    ),
  );
});

describe('the next user of a shared device', () => {
  beforeEach(async () => {
    await storeAcknowledgements(['alarm-1']);
    refuseAcknowledgements(503, 'unavailable');
    await renderApp();
    await screen.findByText('Riverside Tower');
    await signOut();
    serverData.profile = buildProfile({ userId: 'user-2' });
    server.handle(api.listProjects, () => {
      throw new Refusal(503, 'unavailable');
    });
    await signIn('token-2');
    await screen.findByText('This could not be loaded');
  });

  test("sees none of the previous user's data", () => {
    expect(screen.queryByText('Riverside Tower')).toBeNull();
  });

  test("sends none of the previous user's work", () => {
    expect(listSentKeys('token-2')).toEqual([]);
  });
});
