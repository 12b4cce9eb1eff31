import type { ApiClient } from './support/ApiClient';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import type { Site } from './support/site';

const ROUND_NAME = 'Chiller room daily';
const VIBRATION = { label: 'Vibration', type: 'number', min: 0, max: 10 };

function createTemplate(admin: ApiClient, site: Site, fields = {}) {
  return admin.post('/templates', {
    projectId: site.project.id,
    name: ROUND_NAME,
    frequency: 'daily',
    equipmentIds: [site.equipment.id],
    items: [VIBRATION],
    ...fields,
  });
}

async function getRound(user: ApiClient) {
  const [{ id }] = await user.listItems('/rounds');
  return user.get(`/rounds/${id}`);
}

async function openRound(app: AppPage) {
  await app.openDestination('Inspections');
  await app.getRow(ROUND_NAME).click();
}

async function submitRound(app: AppPage) {
  await app.pressButton('Review round');
  await app.pressButton('Submit round');
}

async function scanLabel(app: AppPage, equipmentId: string) {
  await app.pressButton('Scan a label');
  await app.page.waitForFunction('window.scanQrCode !== undefined');
  await app.page.evaluate(`scanQrCode('plantroom://equipment/${equipmentId}')`);
}

test('acceptance check 6: a number out of range is submitted with one flag', async ({
  app,
  admin,
  site,
  technician,
}) => {
  await createTemplate(admin, site);
  await app.open(technician);
  await openRound(app);
  await app.pressButton('Start round');
  await app.fillField('Vibration', '12');
  await expect(app.getText('Out of range')).toBeVisible();
  await submitRound(app);
  await expect(app.getText('1 flag')).toBeVisible();
  expect(await getRound(admin)).toMatchObject({
    state: 'submitted',
    flagCount: 1,
    results: [{ value: 12, flagged: true }],
  });
});

test('acceptance check 7: a round submitted offline is sent on reconnect', async ({
  app,
  admin,
  site,
  technician,
}) => {
  await createTemplate(admin, site, { items: [VIBRATION, { label: 'Panel', type: 'photo' }] });
  await app.open(technician);
  await openRound(app);
  await app.setOnline(false);
  await app.pressButton('Start round');
  await scanLabel(app, site.equipment.id);
  await app.fillField('Vibration', '4,5');
  await app.addPhoto();
  await expect(app.getText('Saved')).toBeVisible();

  await app.page.reload();
  await openRound(app);
  if (!app.isPhone) await app.pressButton('Continue round');
  await submitRound(app);
  await expect(app.getText('To send')).toBeVisible();

  await app.setOnline(true);
  await app.openDestination('Settings');
  await expect(app.getText('Everything is sent')).toBeVisible();
  expect(await getRound(admin)).toMatchObject({
    state: 'submitted',
    results: [{ value: 4.5 }, { photos: [expect.any(String)] }],
    stops: [{ scannedAt: expect.any(String) }],
  });
});

test("a template made in the editor creates today's round", async ({
  app,
  admin,
  site,
  technician,
}) => {
  await app.open(admin);
  await app.openDestination('Inspections');
  await app.pressButton('New template');
  await app.fillField('Name', ROUND_NAME);
  await app.getRow('Assignee').click();
  await app.getRow(technician.profile.name).click();
  await app.pressButton('Add check');
  await app.fillField('What to check', 'Vibration');
  await app.chooseRadio('Number');
  await app.fillField('Minimum', '0');
  await app.fillField('Maximum', '10');
  await app.pressButton('Done');
  await app.pressButton('Add equipment');
  await app.page.getByRole('checkbox', { name: 'Chiller 1' }).click();
  await app.pressButton('Done');
  await app.pressButton('Create template');

  await expect(app.getRow(ROUND_NAME)).toContainText(technician.profile.name);
  expect(await getRound(admin)).toMatchObject({
    items: [VIBRATION],
    stops: [{ equipmentId: site.equipment.id }],
  });
});

test('a scanned label opens its equipment, offline too', async ({ app, site, technician }) => {
  const heading = app.page.getByRole('heading', { name: 'Chiller 1' });
  await app.open(technician);
  for (const isOnline of [true, false]) {
    await app.setOnline(isOnline);
    await app.page.reload();
    await app.openDestination('Equipment');
    await scanLabel(app, site.equipment.id);
    await expect(app.getButton('Back')).toBeVisible();
    await expect(heading).toBeVisible();
  }
});
