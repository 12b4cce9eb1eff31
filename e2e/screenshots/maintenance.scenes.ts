import { defineScene } from './defineScene';
import type { AppPage } from '../support/AppPage';

async function openMaintenance(app: AppPage) {
  await app.openDestination('Equipment');
  await app.selectOption(
    app.texts.common.project,
    app.language === 'zh' ? '滨江大厦' : 'Riverside Tower',
  );
  await app.getRow('CHP-02').click();
  await app.getButton(app.texts.maintenance.history.showMore).waitFor();
  await app.getRow(app.texts.maintenance.windows.startTitle).scrollIntoViewIfNeeded();
}

defineScene('maintenance', 'manager', openMaintenance);

defineScene('maintenance-plan', 'manager', async (app) => {
  await openMaintenance(app);
  await app.getRow(/Every 2 weeks|每 2 周/).click();
});

defineScene('maintenance-window-form', 'manager', async (app) => {
  await openMaintenance(app);
  await app.getRow(app.texts.maintenance.windows.startTitle).click();
  await app.chooseRadio(app.texts.maintenance.windows.form.customEnd);
});

defineScene('maintenance-window', 'manager', async (app, user) => {
  const [{ equipment, projectId }] = await user.listItems('/maintenance-windows?isCurrent=true');
  await app.openDestination('Equipment');
  await app.selectOption(app.texts.common.project, (await user.get(`/projects/${projectId}`)).name);
  await app.fillField(app.texts.equipment.search, equipment.code);
  await app.getRow(equipment.code).click();
  await app.getButton(app.texts.maintenance.windows.endNow).scrollIntoViewIfNeeded();
});
