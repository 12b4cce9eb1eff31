import { expect, test } from './support/fixtures';

test('an alarm during a maintenance window is pushed only when the window ends', async ({
  app,
  site,
  manager,
}) => {
  await app.open(manager);
  await app.openDestination('Equipment');
  await app.getRow('Chiller 1').click();
  await app.getRow('Start planned work').click();
  await app.chooseRadio('Whole building');
  await app.pressButton('Start now');
  await expect(app.getText('Planned work started')).toBeVisible();
  await expect(app.getText('Planned work on Tower A')).toBeVisible();

  const alarm = await site.raiseAlarm();
  await expect(app.getRow('Temperature high')).toContainText('Planned work');
  await app.pressButton('End now');
  expect(await app.page.evaluate('fakePush.presentedMessages')).toEqual([]);

  await app.pressButton('End now');
  await expect(app.getText('Planned work on Tower A')).toHaveCount(0);
  await expect
    .poll(() => app.page.evaluate('fakePush.presentedMessages'))
    .toMatchObject([{ alarmId: alarm.id }]);
});

test('a preventive plan raises a work order for its assignee', async ({
  app,
  manager,
  technician,
}) => {
  await app.open(manager);
  await app.openDestination('Equipment');
  await app.getRow('Chiller 1').click();
  await app.pressButton('Add plan');
  await app.fillField('Title', 'Clean the strainer');
  await app.fillField('Repeat every', '2');
  await app.selectOption('Unit', 'weeks');
  await app.selectOption('Assignee', technician.profile.name);
  await app.pressButton('Save');

  await expect(app.getRow('Every 2 weeks')).toContainText(/WO-\d+ still open/);
  await expect(app.getRow(/^Clean the strainer WO-\d+/)).toContainText(technician.profile.name);
  expect((await technician.get('/me/work')).workOrders).toMatchObject([
    { title: 'Clean the strainer', source: 'plan' },
  ]);
});
