import { defineScene } from './defineScene';
import { editResponses } from './editResponses';
import type { AppPage } from '../support/AppPage';

const LIST_PATTERN = /\/(projects|alarms|early-warnings|equipment|work-orders|rounds)(\?|$)/;
const MONITORING_PATTERN =
  /\/(projects|alarms|early-warnings|equipment|rounds|work[a-z-]*)([/?]|$)/;
const EQUIPMENT_DETAIL_PATTERN = /\/equipment\/[\da-f-]{36}$/;
const COUNT_KEY_PATTERN = /^(normal|warning|alarm|offline|total|monitored|unacknowledged)$|Count$/;
const PROJECT_NAME = /Riverside Tower|滨江大厦/;
const ALARM_NAME = /Leaving water|出水温度/;
const NAME_SUFFIXES = {
  en: ' of the north-east extension, phase two',
  zh: '（东北侧二期扩建工程高区备用）',
};
const LIST_SCREENS = {
  portfolio: 'Portfolio',
  alarms: 'Alarms',
  equipment: 'Equipment',
  'work-orders': 'WorkOrders',
  inspections: 'Inspections',
} as const;

async function restartWithoutCache(app: AppPage) {
  // `AppPage.open` stores the session again when it finds the storage empty.
  await Promise.all([
    app.page.waitForEvent('load'),
    app.page.evaluate(
      "addEventListener('pagehide', () => localStorage.clear()); location.reload()",
    ),
  ]);
}

/** Restarts the app with each field of the matching responses passed through `reviver`. */
async function rewriteResponses(
  app: AppPage,
  pattern: RegExp,
  reviver: (key: string, value) => unknown,
) {
  await editResponses(app, pattern, (body) => JSON.parse(JSON.stringify(body), reviver));
  await restartWithoutCache(app);
}

function isCount(key: string, value: unknown) {
  return typeof value === 'number' && COUNT_KEY_PATTERN.test(key);
}

function enlargeValues(app: AppPage) {
  return rewriteResponses(app, MONITORING_PATTERN, (key, value) => {
    if (typeof value === 'string' && /^(name|title|room)$|Name$/.test(key))
      return value + NAME_SUFFIXES[app.language];
    return isCount(key, value) ? value * 1234 : value;
  });
}

async function openAlarm(app: AppPage) {
  await app.openDestination('Alarms');
  await app.getRow(ALARM_NAME).click();
}

async function openEquipment(app: AppPage) {
  await app.openDestination('Equipment');
  await app.getRow('CH-02').click();
}

for (const [name, destination] of Object.entries(LIST_SCREENS)) {
  defineScene(`${name}-empty`, 'admin', async (app) => {
    const isPortfolio = destination === 'Portfolio';
    await rewriteResponses(app, MONITORING_PATTERN, (key, value) => {
      if (isCount(key, value)) return 0;
      if (key === 'nextCursor') return null;
      // Other screens keep the projects, which are the only items that have a city.
      return key === 'items' ? value.filter(({ city }) => city && !isPortfolio) : value;
    });
    await app.openDestination(destination);
  });
}

defineScene(
  'alarms-loading',
  'manager',
  async (app) => {
    await app.page.route(LIST_PATTERN, () => undefined);
    await restartWithoutCache(app);
    await app.openDestination('Alarms');
  },
  { isLoading: true },
);

defineScene('equipment-no-match', 'manager', async (app) => {
  await app.openDestination('Equipment');
  await app.fillField(app.texts.equipment.search, 'X-99');
  await app.getText(app.texts.common.states.noMatchTitle).waitFor();
});

defineScene('dashboard-error', 'manager', async (app) => {
  await app.page.route('**/dashboard', (route) => route.fulfill({ status: 500, json: {} }));
  await app.getRow(PROJECT_NAME).click();
  await app.getText(app.texts.common.states.errorTitle).waitFor();
});

defineScene('equipment-offline', 'manager', async (app) => {
  await app.page.route(EQUIPMENT_DETAIL_PATTERN, (route) => route.abort());
  await openEquipment(app);
  await app.setOnline(false);
  await app.getText(app.texts.equipment.notCachedTitle).waitFor();
});

defineScene('equipment-stale', 'manager', async (app) => {
  await openEquipment(app);
  await app.getText(app.texts.common.time.now).waitFor();
  await app.page.clock.setSystemTime(Date.now() + 300_000);
  await app
    .getText(/^(Stale|已过期)/)
    .first()
    .waitFor();
});

defineScene('equipment-deleted', 'manager', async (app) => {
  await app.page.route(EQUIPMENT_DETAIL_PATTERN, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await openEquipment(app);
  await app.getText(app.texts.common.states.goneTitle).waitFor();
});

async function acknowledgeOffline(app: AppPage) {
  await openAlarm(app);
  await app.getText(app.texts.common.time.now).waitFor();
  await app.setOnline(false);
  await app.pressButton(app.texts.alarms.acknowledge);
  await app.getText(app.texts.queue.toSend).first().waitFor();
}

defineScene('alarm-to-send', 'manager', acknowledgeOffline);
defineScene('settings-to-send', 'manager', async (app) => {
  await acknowledgeOffline(app);
  await app.openDestination('Settings');
});

for (const [name, openScreen] of Object.entries({
  portfolio: (app: AppPage) => app.getRow(PROJECT_NAME).waitFor(),
  dashboard: (app: AppPage) => app.getRow(PROJECT_NAME).click(),
  alarm: openAlarm,
  equipment: openEquipment,
  'work-orders': (app: AppPage) => app.openDestination('WorkOrders'),
})) {
  defineScene(`${name}-long`, 'admin', async (app) => {
    await enlargeValues(app);
    await openScreen(app);
  });
}

defineScene('round-long', 'technician', async (app) => {
  await enlargeValues(app);
  await app.openDestination('MyWork');
  await app.getRow(/Chiller room daily|制冷机房日检/).click();
  await app.setOnline(false);
  await app.pressButton(app.texts.inspections.actions.start);
});
