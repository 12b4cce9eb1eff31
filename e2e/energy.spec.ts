import type { ApiClient } from './support/ApiClient';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import type { Site } from './support/site';

const DAY_MS = 86_400_000;

/** Adds an electricity meter with one counter value a day, the last of them now. */
async function createMeter(admin: ApiClient, site: Site, values: number[]) {
  await admin.post('/points', {
    equipmentId: site.equipment.id,
    key: 'energy',
    unit: 'kWh',
    kind: 'meter',
    energyType: 'electricity',
  });
  await site.gateway.post('/readings', {
    'CH-01': values.map((energy, index) => ({
      ts: Date.now() - (values.length - 1 - index) * DAY_MS,
      values: { energy },
    })),
  });
}

function expectFigure(app: AppPage, name: string) {
  return expect(app.page.getByRole('group', { name })).toBeVisible();
}

test('acceptance check 8: Energy shows the consumption and the intensity', async ({
  app,
  admin,
  site,
  manager,
}) => {
  await createMeter(admin, site, [1000, 1120]);
  await app.open(manager);
  await app.openDestination('Energy');
  await expectFigure(app, 'Consumption 120 kWh');
  await expectFigure(app, 'Energy intensity 0.06 kWh/m²');
});

test('a manager corrects the day of a reset, then reverts it', async ({
  app,
  admin,
  site,
  manager,
}) => {
  await createMeter(admin, site, [1000, 30, 150]);
  await app.open(manager);
  await app.getRow(site.project.name).click();
  await app.getRow('Energy today').click();
  await app.pressButton('Previous day');
  await expectFigure(app, 'Consumption 30 kWh');
  await expect(app.getText(/Meter reset: Chiller 1$/)).toBeVisible();

  await app.pressButton('Correct');
  await app.fillField('Actual consumption', '115');
  await app.fillField('Reason', 'Old meter read 1085 at removal');
  await app.pressButton('Save correction');
  await expectFigure(app, 'Consumption 115 kWh');
  await expect(app.getText('30 kWh → 115 kWh')).toBeVisible();

  await app.pressButton('Revert');
  await expect(app.getText(/^Revert the correction/)).toBeVisible();
  await app.pressButton('Revert');
  await expectFigure(app, 'Consumption 30 kWh');
  await expect(app.getText(/^Reverted by Site manager/)).toBeVisible();
});
