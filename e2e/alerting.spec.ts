import { expect, test } from './support/fixtures';

test('acceptance check 2: a lasting breach raises one alarm and sends a push', async ({
  app,
  site,
  technician,
}) => {
  await app.open(technician);
  await expect.poll(() => app.page.evaluate('fakePush.registeredTokens')).toHaveLength(1);
  await site.sendValue(32, 70);
  await site.sendValue(32, 35);
  await site.sendValue(32);

  await app.getRow('Alarm: Chiller 1').click();
  await expect(app.page.getByRole('heading', { name: 'Temperature high' })).toBeVisible();
  const alarms = await technician.listItems('/alarms');
  expect(alarms).toMatchObject([{ state: 'active', severity: 'alarm' }]);
  expect(await app.page.evaluate('fakePush.presentedMessages')).toMatchObject([
    { alarmId: alarms[0].id },
  ]);
  await app.openDestination('Equipment');
  await expect(app.getRow('Chiller 1')).toContainText('Alarm');
});

test('an unacknowledged alarm is emailed to the manager', async ({
  app,
  backend,
  site,
  manager,
}) => {
  await site.raiseAlarm();
  await backend.executeSql("UPDATE alarms SET alerted_at = now() - interval '16 min'");
  const mail = await backend.receiveMail(manager.profile.email, /Unacknowledged alarm/);
  expect(mail.text).toContain('Temperature high');

  await app.open(manager);
  await app.openDestination('Alarms');
  await app.getRow('Temperature high').click();
  await expect(app.getText('Not acknowledged in time; email sent')).toBeVisible();
  await expect(app.getText(manager.profile.name)).toBeVisible();
});
