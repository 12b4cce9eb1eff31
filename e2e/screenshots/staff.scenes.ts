import { defineScene } from './defineScene';
import type { AppPage } from '../support/AppPage';

async function openTechnician(app: AppPage) {
  await app.openDestination('Staff');
  await app.getRow(app.texts.settings.roles.technician).click();
}

defineScene('staff', 'admin', (app) => app.openDestination('Staff'));
defineScene('staff-detail', 'admin', openTechnician);

defineScene('staff-workload', 'admin', async (app) => {
  await app.openDestination('Staff');
  await app.chooseRadio(app.texts.staff.workload.title);
});

defineScene('staff-invite', 'admin', async (app) => {
  await app.openDestination('Staff');
  await app.pressButton(app.texts.staff.invite);
});

defineScene('staff-deactivate', 'admin', async (app) => {
  await openTechnician(app);
  await app.pressButton(app.texts.staff.deactivate);
  await app.getButton(app.texts.common.cancel).waitFor();
});

defineScene('password', 'manager', async (app) => {
  await app.openDestination('Settings');
  await app.getRow(app.texts.staff.password.title).click();
});
