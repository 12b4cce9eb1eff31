import { screen } from '@testing-library/react-native';

import { Refusal } from '../../../test/FakeServer';
import { pressButton, typeText } from '../../../test/interactions';
import {
  renderApp,
  renderSignedOutApp,
  restartApp,
  server,
  services,
} from '../../../test/renderApp';
import * as api from '../../services/api';

async function submitPassword() {
  renderSignedOutApp();
  await typeText('Email', 'user@example.com');
  await typeText('Password', 'a password');
  await pressButton('Sign in');
}

test('a correct password opens the portfolio', async () => {
  server.handle(api.signInWithPassword, () => ({ accessToken: 'token-1' }));
  await submitPassword();
  expect(await screen.findByText('Riverside Tower')).toBeOnTheScreen();
});

test.each([
  [401, 'invalid_credentials', 'The email or password is not correct.'],
  [403, 'no_profile', 'Ask your administrator for access'],
  [404, 'not_found', 'There is no Plantroom server at this address.'],
])('a %i %s is explained', async (status, code, expectedText) => {
  server.handle(api.signInWithPassword, () => {
    throw new Refusal(status, code);
  });
  await submitPassword();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a one-time code is sent without its spaces', async () => {
  server.handle(api.requestSignInCode, () => undefined);
  server.handle(api.signInWithCode, () => ({ accessToken: 'token-1' }));
  renderSignedOutApp();
  await typeText('Email', 'user@example.com');
  await pressButton('Email me a one-time code');
  await typeText('One-time code', '123 456');
  await pressButton('Sign in');
  await screen.findByText('Riverside Tower');
  expect(server.listRequests(api.signInWithCode)[0].body).toEqual({
    email: 'user@example.com',
    code: '123456',
  });
});

test('the language can be changed before signing in', async () => {
  renderSignedOutApp();
  await pressButton('中文');
  expect(await screen.findByText('机房管家')).toBeOnTheScreen();
});

test('a 401 returns the user to the sign-in screen', async () => {
  await renderApp();
  server.handle(api.listProjects, () => {
    throw new Refusal(401, 'invalid_token');
  });
  server.emitEvent('alarm:new');
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  await renderApp();
  await restartApp();
  expect(await screen.findByText('Riverside Tower')).toBeOnTheScreen();
});

test('a release refuses a plain HTTP address', async () => {
  services.allowsHttp = false;
  await submitPassword();
  expect(await screen.findByText(/^This address is not secure/)).toBeOnTheScreen();
});
