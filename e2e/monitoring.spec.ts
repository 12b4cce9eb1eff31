import { ADMIN_ACCOUNT, expect, test } from './support/fixtures';
import { createSite } from './support/site';

test('an admin signs in with a password', async ({ app, site }) => {
  await app.open();
  await app.fillField('Email', ADMIN_ACCOUNT.email);
  await app.fillField('Password', ADMIN_ACCOUNT.password);
  await app.pressButton('Sign in');
  await expect(app.getRow(site.project.name)).toBeVisible();
});

test('a reading updates the open equipment live', async ({ app, site, technician }) => {
  await site.sendValue(21);
  await app.open(technician);
  await app.openDestination('Equipment');
  await app.getRow('Chiller 1').click();
  await site.sendValue(23.75);
  await expect(app.page.getByRole('radio', { name: 'Temperature' })).toContainText('23.75');
});

test('acceptance check 3: a breach shorter than the delay raises no alarm', async ({
  app,
  site,
  technician,
}) => {
  await site.sendValue(32, 100);
  await site.sendValue(28, 70);
  await site.sendValue(28);
  await app.open(technician);
  await app.openDestination('Alarms');
  await expect(app.getText('No open alarms')).toBeVisible();
});

test('acceptance check 4: an alarm is resolved only with a note', async ({
  app,
  site,
  technician,
}) => {
  await app.open(technician);
  await app.openDestination('Alarms');
  const alarm = await site.raiseAlarm();
  await app.getRow('Temperature high').click();
  await app.pressButton('Acknowledge');
  await expect(app.getText('Alarm acknowledged')).toBeVisible();

  await app.pressButton('Resolve');
  await app.pressButton('Resolve');
  await expect(app.getText('Write a note to resolve')).toBeVisible();
  expect(await technician.get(`/alarms/${alarm.id}`)).toMatchObject({ state: 'acknowledged' });

  await app.fillField('Note', 'Cleaned the condenser');
  await app.pressButton('Resolve');
  await expect(app.getText('Alarm resolved')).toBeVisible();
  expect(await technician.get(`/alarms/${alarm.id}`)).toMatchObject({
    state: 'resolved',
    resolveNote: 'Cleaned the condenser',
  });
});

test('acceptance check 9: a technician sees only their own projects', async ({
  app,
  admin,
  site,
  technician,
}) => {
  await createSite(admin, 'Project B');
  await app.open(technician);
  await expect(app.getRow(site.project.name)).toBeVisible();
  await expect(app.getText('Project B')).toHaveCount(0);
});

test('acceptance check 10: 11 minutes of silence raise an offline alarm', async ({
  app,
  backend,
  site,
  technician,
}) => {
  await site.sendValue(21);
  await app.open(technician);
  await app.openDestination('Equipment');
  await expect(app.getRow('Chiller 1')).toContainText('Normal');

  await backend.executeSql(
    "UPDATE equipment SET last_seen_at = now() - interval '11 min', offline_timer_reset_at = now() - interval '1 hour'",
  );
  await expect(app.getRow('Chiller 1')).toContainText('Offline');
  await app.openDestination('Alarms');
  await expect(app.getRow('No data')).toContainText('Chiller 1');
});

test('an acknowledgement made offline survives a restart and is sent', async ({
  app,
  site,
  technician,
}) => {
  const alarm = await site.raiseAlarm();
  await app.open(technician);
  await app.openDestination('Alarms');
  await app.getRow('Temperature high').click();
  await app.setOnline(false);
  await app.pressButton('Acknowledge');
  await expect(app.getText('To send').first()).toBeVisible();

  await app.page.reload();
  await expect(app.getText('Offline — showing last known data')).toBeVisible();
  await app.setOnline(true);
  await expect
    .poll(async () => (await technician.get(`/alarms/${alarm.id}`)).state)
    .toBe('acknowledged');
});
