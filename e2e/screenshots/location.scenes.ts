import { defineScene } from './defineScene';
import { editResponses } from './editResponses';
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
  await editResponses(app, /\/equipment\?.*floor=/, (page) => ({
    ...page,
    items: page.items.map((item, index) =>
      index < 2 ? { ...item, planX: null, planY: null } : item,
    ),
  }));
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

/** Shows the map. With `sites`, the demo's projects are replaced by one at each of them. */
async function openMap(app: AppPage, sites?: { city: string; lat: number; lng: number }[]) {
  if (sites) {
    await editResponses(app, /\/projects\?/, (page) => ({
      ...page,
      items: sites.map((site, index) => ({ ...page.items[index], ...site })),
    }));
    await app.page.reload();
    await app.getRow(sites[0].city).waitFor();
  }
  if (app.isPhone) await app.chooseRadio(app.texts.portfolio.map);
}

const LONDON = { city: 'London', lat: 51.5, lng: -0.1 };

defineScene('map-demo', 'admin', (app) => openMap(app));
defineScene('map-single', 'admin', (app) => openMap(app, [LONDON]));

defineScene('map-world', 'admin', (app) =>
  openMap(app, [
    LONDON,
    { city: 'Paris', lat: 48.9, lng: 2.4 },
    { city: 'Singapore', lat: 1.3, lng: 103.8 },
    { city: 'Sydney', lat: -33.9, lng: 151.2 },
    { city: 'New York', lat: 40.7, lng: -74 },
    { city: 'São Paulo', lat: -23.6, lng: -46.6 },
  ]),
);

defineScene('map-shared-pin', 'admin', async (app) => {
  await openMap(app, [LONDON, LONDON, LONDON]);
  await app.getRow(/^London/).click();
});

defineScene('map-no-match', 'admin', async (app) => {
  await openMap(app);
  await app.fillField(app.texts.portfolio.search, 'zzz');
});
