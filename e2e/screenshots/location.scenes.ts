import { defineScene } from './defineScene';
import type { AppPage } from '../support/AppPage';

const PLACED_ALARM = /Leaving water|出水温度/;
const UNPLACED_ALARM = /CO₂|CO2|二氧化碳/;

async function showPreview(app: AppPage, alarmName: RegExp) {
  await app.openDestination('Alarms');
  await app.getRow(alarmName).click();
  await app.getRow(app.texts.location.title).scrollIntoViewIfNeeded();
}

async function openLocation(app: AppPage, alarmName: RegExp) {
  await showPreview(app, alarmName);
  await app.getRow(app.texts.location.title).click();
}

async function openFloorPlans(app: AppPage) {
  await openLocation(app, PLACED_ALARM);
  await app.pressButton(app.texts.location.plans.title);
}

defineScene('location-preview', 'technician', (app) => showPreview(app, PLACED_ALARM));
defineScene('location-preview-no-plan', 'admin', (app) => showPreview(app, UNPLACED_ALARM));
defineScene('location-plan', 'technician', (app) => openLocation(app, PLACED_ALARM));
defineScene('location-no-plan', 'admin', (app) => openLocation(app, UNPLACED_ALARM));
defineScene('location-floors', 'admin', openFloorPlans);

defineScene('location-floor-empty', 'admin', async (app) => {
  await openFloorPlans(app);
  await app.getRow(app.texts.location.plans.withoutPlan).click();
});

defineScene('location-placing', 'admin', async (app) => {
  await app.page.route(/\/equipment\?.*floor=/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items.slice(0, 2).forEach((item) => Object.assign(item, { planX: null, planY: null }));
    await route.fulfill({ response, json });
  });
  await openFloorPlans(app);
  await app.getRow(/^B2/).click();
  await app.pressButton(app.texts.location.placement.start);
});

defineScene('location-position', 'admin', async (app) => {
  await openLocation(app, PLACED_ALARM);
  await app.pressButton(app.texts.location.position.move);
  await app.getButton(app.texts.common.save).waitFor();
  await app.pressButton(app.texts.location.zoom.in);
});
