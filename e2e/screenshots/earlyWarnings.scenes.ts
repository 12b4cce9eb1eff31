import { defineScene } from './defineScene';
import { editResponses } from './editResponses';
import type { AppPage } from '../support/AppPage';

const FILTER_PRESSURE = /Filter pressure|滤网压差/;
const NO_DRIFT = { changePerDay: null, limit: null, reachesLimitAt: null };

async function openWarning(app: AppPage) {
  await app.openDestination('Alarms');
  await app.getRow(FILTER_PRESSURE).click();
  await app.getText(app.texts.earlyWarnings.period).waitFor();
}

async function openEquipment(app: AppPage, code: string) {
  await app.openDestination('Equipment');
  await app.page.getByRole('searchbox').fill(code);
  await app.getRow(code).click();
}

async function tapTrend(app: AppPage, range: string) {
  await app.chooseRadio(app.texts.equipment.trend.ranges[range]);
  await app.page
    .getByRole('img', { name: /Trend of|趋势/ })
    .last()
    .click();
}

defineScene('early-warnings', 'technician', async (app) => {
  await app.openDestination('Alarms');
  await app.getRow(FILTER_PRESSURE).scrollIntoViewIfNeeded();
});

defineScene('early-warning-drift', 'technician', openWarning);

defineScene('early-warning-unusual-dismissed', 'technician', async (app) => {
  await editResponses(app, /\/early-warnings\/[^/]+$/, (warning) => ({
    ...warning,
    ...NO_DRIFT,
    kind: 'high',
    usualLow: 117,
    usualHigh: 128,
  }));
  await openWarning(app);
  await app.setOnline(false);
  await app.pressButton(app.texts.earlyWarnings.dismiss);
});

for (const range of ['24h', '7d', '90d', '1y']) {
  defineScene(`early-warning-trend-${range}`, 'technician', async (app) => {
    await openEquipment(app, 'AHU-02');
    await app.getText(app.texts.earlyWarnings.period).waitFor();
    await tapTrend(app, range);
    await app.getText(app.texts.earlyWarnings.period).waitFor();
  });
}

defineScene('trend-with-gaps', 'technician', async (app) => {
  await editResponses(app, /\/trend\?range=1y/, (trend) => ({
    ...trend,
    buckets: trend.buckets.filter((_, index) => index < 40 || index === 60 || index > 80),
  }));
  await openEquipment(app, 'CH-01');
  await tapTrend(app, '1y');
});
