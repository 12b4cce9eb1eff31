import { defineScene } from './defineScene';
import { editResponses } from './editResponses';
import type { AppPage } from '../support/AppPage';

const PROJECT_NAME = /Riverside Tower|滨江大厦/;

async function openToday(app: AppPage) {
  await app.getRow(PROJECT_NAME).click();
  await app.getRow(app.texts.energy.today.title).click();
}

async function openLastMonth(app: AppPage) {
  await openToday(app);
  await app.chooseRadio(app.texts.energy.periodUnits.month);
  await app.pressButton(app.texts.energy.previous.month);
}

async function openSettings(app: AppPage) {
  await openToday(app);
  await app.pressButton(app.texts.energy.settings);
}

async function openReport(app: AppPage) {
  await app.getRow(PROJECT_NAME).click();
  await app.pressButton(app.texts.reports.title);
}

function scrollToText(app: AppPage, text: string) {
  return app.getText(text).evaluate((element) => element.scrollIntoView());
}

defineScene('energy-month', 'admin', async (app) => {
  await openLastMonth(app);
  await app.getRow(/Meter reset|表计归零/).click();
});

defineScene('energy-day', 'admin', async (app) => {
  await openToday(app);
  await app.chooseRadio(app.texts.energy.chart.line);
});

defineScene('energy-year', 'admin', async (app) => {
  await openLastMonth(app);
  await app.chooseRadio(app.texts.energy.types.gas);
  await app.chooseRadio(app.texts.energy.periodUnits.year);
});

defineScene('energy-details', 'admin', async (app) => {
  await openLastMonth(app);
  await scrollToText(app, app.texts.energy.flags.title);
});

defineScene('energy-correction', 'manager', async (app) => {
  await openLastMonth(app);
  await app.pressButton(app.texts.energy.flags.correct);
});

defineScene('energy-to-send', 'manager', async (app) => {
  const { corrections, flags } = app.texts.energy;
  await openLastMonth(app);
  await app.getText(corrections.empty).waitFor();
  await app.pressButton(flags.correct);
  await app.setOnline(false);
  await app.fillField(corrections.consumption, '4120');
  await app.pressButton(corrections.presets.replaced);
  await app.pressButton(corrections.save);
  await app.getText(app.texts.queue.toSend).scrollIntoViewIfNeeded();
});

defineScene(
  'energy-loading',
  'manager',
  async (app) => {
    await app.page.route(/\/energy\?/, () => undefined);
    await app.openDestination('Energy');
  },
  { isLoading: true },
);

defineScene('energy-no-data', 'manager', async (app) => {
  await app.openDestination('Energy');
  await app.chooseRadio(app.texts.energy.periodUnits.year);
  await app.getButton(app.texts.energy.previous.year).click({ clickCount: 4 });
});

defineScene('energy-no-meters', 'admin', async (app) => {
  await editResponses(app, /\/energy\?/, (report) => ({ ...report, meters: [] }));
  await app.openDestination('Energy');
});

defineScene('energy-settings', 'manager', openSettings);

defineScene('energy-hours', 'manager', async (app) => {
  await openSettings(app);
  await app.pressButton(app.texts.common.edit);
});

defineScene('energy-price', 'manager', async (app) => {
  await openSettings(app);
  await app.pressButton(app.texts.energy.rates.price.add);
});

defineScene('report-unfinished', 'manager', openReport);

defineScene('report-details', 'manager', async (app) => {
  await openReport(app);
  await app.pressButton(app.texts.energy.previous.month);
  await scrollToText(app, app.texts.reports.technicians);
});
