import { defineScene } from './defineScene';

defineScene('sign-in', null);
defineScene('portfolio', 'admin');
defineScene('dashboard', 'admin', (app) => app.getRow(/Riverside Tower|滨江大厦/).click());
defineScene('alarms', 'manager', (app) => app.openDestination('Alarms'));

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
