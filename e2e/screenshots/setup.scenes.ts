import { defineScene } from './defineScene';
import { buildPage, buildProject, getPastTime } from '../../test/factories/core';
import { buildGateway, buildRejection, buildThresholdChange } from '../../test/factories/setup';
import type { ApiClient } from '../support/ApiClient';
import type { AppPage } from '../support/AppPage';

const PROJECT_NAME = /Riverside Tower|滨江大厦/;

function stubResponse(app: AppPage, urlPattern: RegExp, json: object) {
  return app.page.route(urlPattern, (route) => route.fulfill({ json }));
}

async function openProjectSetup(app: AppPage) {
  await app.getRow(PROJECT_NAME).click();
  await app.pressButton(app.texts.portfolio.dashboard.setUp);
}

async function openFromChiller(app: AppPage, buttonName: string) {
  await app.openDestination('Equipment');
  await app.getRow('CH-02').click();
  await app.getButton(buttonName).first().click();
}

async function findProject(user: ApiClient) {
  return (await user.listItems('/projects')).find(({ name }) => PROJECT_NAME.test(name));
}

async function stubGateway(app: AppPage, user: ApiClient, fields = {}) {
  const project = await findProject(user);
  const name = app.texts.setup.gateway.defaultName.replace('{{number}}', '1');
  const gateway = buildGateway({ id: project.id, projectId: project.id, name, ...fields });
  await stubResponse(app, /\/gateways$/, { ...gateway, apiKey: `prg_${'x'.repeat(43)}` });
  await stubResponse(app, /\/gateways\?/, buildPage([gateway]));
  await stubResponse(app, /\/gateways\//, gateway);
  return gateway;
}

defineScene('setup-guide', 'admin', async (app, user) => {
  const { id, name, city } = await findProject(user);
  const statusCounts = { normal: 0, warning: 0, alarm: 0, offline: 0, monitored: 0, total: 0 };
  const [building] = await user.listItems(`/buildings?projectId=${id}`);
  const buildings = [{ ...building, statusCounts, systems: [] }];
  await stubResponse(
    app,
    /\/projects\?/,
    buildPage([buildProject({ id, name, city, statusCounts, onlineCount: 0 })]),
  );
  await stubResponse(app, /\/dashboard/, { statusCounts, buildings, latestAlarms: [] });
  await stubResponse(app, /\/(equipment|points|gateways)\?/, buildPage([]));
  await app.page.reload();
  await app.getRow(name).click();
  await app.getText(app.texts.setup.guide.equipment.title).waitFor();
});

defineScene('setup-project-form', 'admin', async (app) => {
  await app.pressButton(app.texts.portfolio.newProject);
  await app.pressButton(/^(Shenzhen|深圳)$/);
});

defineScene('setup-project', 'admin', openProjectSetup);

defineScene('setup-project-delete', 'admin', async (app) => {
  await openProjectSetup(app);
  await app.pressButton(app.texts.setup.project.delete);
});

defineScene('setup-labels', 'admin', async (app) => {
  await openProjectSetup(app);
  await app.getRow(app.texts.setup.labels.project.title).click();
});

defineScene('setup-building-form', 'admin', async (app) => {
  await openProjectSetup(app);
  await app.getRow(/B\d–\d+F/).click();
});

defineScene('setup-equipment', 'admin', (app) => openFromChiller(app, app.texts.common.edit));

defineScene('setup-project-choice', 'admin', async (app) => {
  await app.openDestination('Equipment');
  await app.pressButton(app.texts.common.add);
});

defineScene('setup-equipment-form', 'admin', async (app) => {
  await openProjectSetup(app);
  await app.pressButton(app.texts.equipment.addEquipment);
  await app.getText(app.texts.setup.equipment.upstreamHint).scrollIntoViewIfNeeded();
});

defineScene('setup-point-form', 'admin', async (app) => {
  await openFromChiller(app, app.texts.common.edit);
  await app.pressButton(app.texts.equipment.addPoint);
  await app.chooseRadio(app.texts.setup.point.kinds.meter);
});

defineScene('setup-thresholds', 'admin', (app) =>
  openFromChiller(app, app.texts.equipment.thresholds),
);

defineScene('setup-threshold-binary', 'admin', async (app) => {
  await app.openDestination('Equipment');
  await app.getRow('BP-01').click();
  await app.chooseRadio(/Fault|故障/);
  await app.pressButton(app.texts.equipment.thresholds);
});

defineScene('setup-threshold-errors', 'admin', async (app) => {
  const { fields } = app.texts.setup.thresholds;
  await openFromChiller(app, app.texts.equipment.thresholds);
  await app.fillField(fields.warnLow, '8');
  await app.fillField(fields.alarmHigh, '5');
  await app.fillField(fields.hysteresis, '4');
  await app.pressButton(app.texts.common.save);
  await app.getText(app.texts.errors.hysteresis_too_large).scrollIntoViewIfNeeded();
});

defineScene('setup-threshold-history', 'admin', async (app, user) => {
  const change = buildThresholdChange({ alarmHigh: 12 }, { warnHigh: 9, alarmHigh: 11 });
  await stubResponse(app, /threshold-changes/, buildPage([{ ...change, actor: user.profile }]));
  await openFromChiller(app, app.texts.equipment.thresholds);
  await app.getText(/→/).scrollIntoViewIfNeeded();
});

defineScene('setup-threshold-targets', 'admin', async (app) => {
  await openFromChiller(app, app.texts.equipment.thresholds);
  await app.getRow(app.texts.setup.thresholds.apply).click();
  await app.page.getByRole('checkbox').first().click();
});

defineScene('setup-gateway-key', 'admin', async (app, user) => {
  await stubGateway(app, user);
  await openProjectSetup(app);
  await app.pressButton(app.texts.setup.gateway.add);
  await app.pressButton(app.texts.setup.gateway.createKey);
  await app.getText(/^curl /).waitFor();
});

defineScene('setup-gateway-revoked', 'admin', async (app, user) => {
  const gateway = await stubGateway(app, user, { revokedAt: getPastTime(600) });
  await openProjectSetup(app);
  await app.getRow(gateway.name).click();
});

defineScene('setup-gateway', 'admin', async (app, user) => {
  const chiller = { equipmentCode: 'CH-01', equipmentId: 'equipment-1' };
  const gateway = await stubGateway(app, user, {
    lastContactAt: getPastTime(5),
    rejections: [
      buildRejection({ readingCount: 120 }),
      buildRejection({ pointKey: 'running', readingCount: 120 }),
      buildRejection({
        ...chiller,
        pointKey: 'oil_pressure',
        reason: 'unknown_point',
        readingCount: 36,
      }),
      buildRejection({ ...chiller, pointKey: 'load', reason: 'timestamp_in_future' }),
    ],
  });
  await openProjectSetup(app);
  await app.getRow(gateway.name).click();
});
