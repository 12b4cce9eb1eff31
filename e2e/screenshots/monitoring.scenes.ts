import { defineScene } from './defineScene';
import { editResponses } from './editResponses';

defineScene('sign-in', null);

defineScene('sign-in-code', null, async (app) => {
  await app.page.route('**/auth/code/request', (route) => route.fulfill({ status: 204 }));
  await app.fillField(app.texts.auth.email, 'name@example.com');
  await app.pressButton(app.texts.auth.requestCode);
  await app.fillField(app.texts.auth.code, '123');
  await app.pressButton(app.texts.auth.signIn);
});

defineScene('portfolio', 'admin');
defineScene('dashboard', 'admin', (app) => app.getRow(/Riverside Tower|滨江大厦/).click());
defineScene('alarms', 'manager', (app) => app.openDestination('Alarms'));

defineScene('alarms-selection', 'manager', async (app) => {
  await editResponses(app, /\/alarms(\?|$)/, (page) => {
    const [{ alarms }] = page.groups;
    const { id } = alarms.at(-1);
    for (const alarm of [...alarms, ...page.items])
      if (alarm.id === id) alarm.recoveredAt = new Date().toISOString();
    return page;
  });
  await app.page.evaluate("fakePush.permission = 'denied'");
  await app.openDestination('Alarms');
  await app.pressButton(app.texts.alarms.selection.start);
  await app.getButton(app.texts.alarms.selection.all).first().click();
});

defineScene('alarms-resolved', 'manager', async (app) => {
  await app.openDestination('Alarms');
  await app.chooseRadio(app.texts.alarms.state.resolved);
});

defineScene('alarm-detail', 'technician', async (app) => {
  await app.openDestination('Alarms');
  await app.getRow(/Water flow|水流量/).click();
});

defineScene('alarm-resolve', 'technician', async (app) => {
  await app.openDestination('Alarms');
  await app.getRow(/Water flow|水流量/).click();
  await app.pressButton(app.texts.alarms.resolve);
});

defineScene('equipment', 'technician', (app) => app.openDestination('Equipment'));

defineScene('equipment-detail', 'admin', async (app) => {
  await app.openDestination('Equipment');
  await app.getRow('CH-02').click();
});

defineScene('settings', 'technician', (app) => app.openDestination('Settings'));

// A tablet has no More tab, and shows the settings of an admin instead.
defineScene('more', 'admin', (app) => app.openDestination(app.isPhone ? 'More' : 'Settings'));
