import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const TITLE = 'Temperature is rising';
const SENTENCE = `${TITLE} and reaches its limit in about 3 days`;

test('a drift raises an early warning, which leads to a work order and is dismissed', async ({
  app,
  site,
  manager,
}) => {
  await app.open(manager);
  await app.openDestination('Alarms');
  // Ten days that rise by 1 °C each, to 3 °C under the limit.
  const now = Date.now();
  await site.gateway.post('/readings', {
    'CH-01': Array.from({ length: 240 }, (_, ageHours) => ({
      ts: now - ageHours * HOUR_MS,
      values: { temperature: 27 - ageHours / 24 },
    })),
  });

  await app.getRow(TITLE).click();
  await expect(app.getText(SENTENCE)).toBeVisible();
  await expect(app.getText('Early warning period')).toBeVisible();

  await app.pressButton('Create work order');
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
  await app.pressButton('Create work order');
  await expect
    .poll(() => manager.listItems('/work-orders'))
    .toMatchObject([{ equipmentId: site.equipment.id, title: TITLE, description: SENTENCE }]);

  await expect(app.page.getByRole('textbox', { name: 'Title' })).toBeHidden();
  await app.pressButton('Back');
  await app.pressButton('Dismiss');
  await expect(app.getText('Early warning dismissed')).toBeVisible();
  await app.openDestination('Alarms');
  await expect(app.getText('No open alarms')).toBeVisible();
  await expect(app.getText('Early warnings')).toHaveCount(0);
});
