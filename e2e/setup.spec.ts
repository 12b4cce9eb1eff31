import { execSync } from 'node:child_process';

import { ADMIN_ACCOUNT, expect, test } from './support/fixtures';

test('acceptance check 1: an admin gets from the empty app to live data', async ({
  app,
  admin,
}) => {
  await app.open(admin);
  await expect(app.getText('Create your first project')).toBeVisible();
  await app.pressButton('New project');
  await app.fillField('Project name', 'Harbour Centre');
  await app.fillField('Floor area', '2000');
  await app.pressButton('Shenzhen');
  await app.pressButton('Create project');

  await app.pressButton('Add building');
  await app.fillField('Building name', 'Tower A');
  await app.fillField('Floors above ground', '12');
  await app.pressButton('Save');

  await app.pressButton('Add equipment');
  await app.fillField('Equipment name', 'Chiller 1');
  await app.fillField('Code', "冷机 'A' $1");
  await app.pressButton('Save');

  await app.pressButton('Add point');
  await app.fillField('Point name', 'Temperature');
  await app.fillField('Key', 'temperature');
  await app.chooseRadio('°C');
  await app.pressButton('Save');
  await expect(app.getText('Connect a gateway')).toBeVisible();

  await app.openDestination('Portfolio');
  await expect(app.getText(/1 project in 1 city/)).toBeVisible();
  await expect(app.getRow('Harbour Centre')).toContainText(/1 equipment.*1 offline/);

  await app.getRow('Harbour Centre').click();
  await app.pressButton('Add gateway');
  await app.pressButton('Create key');
  const command = await app.getText(/^curl /).textContent();
  const response = execSync(command, { stdio: 'pipe' }).toString();
  expect(JSON.parse(response)).toMatchObject({ acceptedCount: 1, rejectedReadings: [] });
  await app.pressButton('See live data');
  await expect(app.page.getByRole('radio', { name: 'Temperature' })).toContainText('21.5');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getText('Latest alarms')).toBeVisible();
  await expect(app.getText(/Get to live data/)).toHaveCount(0);
});

test('a threshold edit is applied to other equipment and recorded', async ({
  app,
  admin,
  site,
}) => {
  const copy = await admin.post(`/equipment/${site.equipment.id}/duplicate`, {
    code: 'CH-02',
    name: 'Chiller 2',
  });
  await site.sendValue(21);
  await app.open(admin);
  await app.openDestination('Equipment');
  await app.getRow('Chiller 1').click();
  await app.pressButton('Thresholds');
  await app.fillField('Warning above', '24');
  await app.fillField('Alarm above', '27,5');
  await expect(app.getText('Warning above 24 °C · Alarm above 27.5 °C')).toBeVisible();
  await app.getRow('Apply to other equipment').click();
  await app.page.getByRole('checkbox', { name: 'Chiller 2' }).click();
  await app.pressButton('Done');
  await app.pressButton('Save');
  await expect(app.getText('Thresholds saved')).toBeVisible();
  expect(await admin.get(`/points/${copy.points[0].id}`)).toMatchObject({
    warnHigh: 24,
    alarmHigh: 27.5,
  });

  await app.pressButton('Thresholds');
  await expect(app.getText(/Alarm above: 30\s°C → 27.5\s°C/)).toBeVisible();
});

test('an admin receives the QR labels by email', async ({ app, admin, backend, site }) => {
  await app.open(admin);
  await app.getRow(site.project.name).click();
  await app.pressButton('Set up');
  await app.getRow('QR labels').click();
  await app.pressButton('Email me the labels');
  const mail = await backend.receiveMail(ADMIN_ACCOUNT.email, /Riverside Tower/);
  expect((await backend.downloadAttachment(mail)).toString('latin1', 0, 5)).toBe('%PDF-');
});
