import { randomUUID } from 'node:crypto';

import { ApiClient } from './support/ApiClient';
import { ADMIN_ACCOUNT, expect, test } from './support/fixtures';

test('an invited technician signs in with the mailed code and sets a password', async ({
  app,
  backend,
  site,
}) => {
  const email = `invited-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  await app.open(await ApiClient.signIn(backend.url, ADMIN_ACCOUNT));
  await app.openDestination('Staff');
  await app.pressButton('Invite');
  await app.fillField('Name', 'New technician');
  await app.fillField('Email', email);
  await app.page.getByRole('checkbox', { name: site.project.name }).click();
  await app.pressButton('Send invitation');
  expect((await backend.receiveMail(email, /invited/)).text).toContain(backend.url);

  await app.openDestination('Settings');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out');
  await app.fillField('Email', email);
  await app.pressButton('Email me a one-time code');
  const [code] = (await backend.receiveMail(email, /sign-in code/)).text.match(/\d{6}/);
  await app.fillField('One-time code', code);
  await app.pressButton('Sign in');
  await expect(app.getRow(site.project.name)).toBeVisible();

  // The response is held back until the server has closed the socket and refused the old token.
  await app.page.route('**/auth/password', async (route) => {
    const refusal = app.page
      .waitForEvent('websocket')
      .then((socket) =>
        socket.waitForEvent('framereceived', ({ payload }) => payload.includes('invalid_token')),
      );
    const response = await route.fetch();
    await refusal;
    await route.fulfill({ response });
  });
  await app.openDestination('Settings');
  await app.getRow('Set a new password').click();
  await app.fillField('New password', password);
  await app.fillField('Repeat the password', password);
  await app.pressButton('Save');
  await expect(app.getText('Password saved')).toBeVisible();

  await app.openDestination('Alarms');
  await expect(app.getText('No open alarms')).toBeVisible();
  await site.raiseAlarm();
  await expect(app.getRow('Temperature high')).toBeVisible();
  const { profile } = await ApiClient.signIn(backend.url, { email, password });
  expect(profile).toMatchObject({ role: 'technician', projectIds: [site.project.id] });
});
