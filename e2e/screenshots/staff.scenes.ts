import { defineScene } from './defineScene';
import type { AppPage } from '../support/AppPage';

const PUSH_TEXTS = {
  en: {
    title: 'Alarm: Chiller 2',
    body: 'Leaving temperature high · 13.8 °C\nRiverside Tower · Tower A · B2 · Chiller room',
  },
  zh: {
    title: '告警：2 号冷水机组',
    body: '出水温度过高 · 13.8 °C\n滨江大厦 · A 座 · B2 · 冷冻机房',
  },
};

async function openTechnician(app: AppPage) {
  await app.openDestination('Staff');
  await app.getRow(app.texts.settings.roles.technician).click();
}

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

defineScene('push-banner', 'technician', async (app) => {
  const message = { id: 'push', alarmId: 'alarm', severity: 'alarm', ...PUSH_TEXTS[app.language] };
  await app.page.evaluate("fakePush.permission = 'denied'");
  await app.openDestination('Alarms');
  await app.getRow(/Water flow|水流量/).waitFor();
  await app.page.evaluate(`fakePush.presentMessage(${JSON.stringify(message)})`);
});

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
