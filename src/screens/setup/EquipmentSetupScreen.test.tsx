import { screen } from '@testing-library/react-native';

import { findRecord } from '../../../test/coreRoutes';
import {
  buildBuilding,
  buildEquipment,
  buildPage,
  buildProject,
} from '../../../test/factories/core';
import { buildPointDetail, buildThresholdChange } from '../../../test/factories/setup';
import { Refusal } from '../../../test/FakeServer';
import {
  openDestination,
  pressButton,
  pressControl,
  selectOption,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import { renderApp, server, serverData } from '../../../test/renderApp';
import * as api from '../../services/api';

let points;

function addEquipment({ body }) {
  serverData.equipment.push(buildEquipment({ ...body, id: 'equipment-2', points: [] }));
  return serverData.equipment.at(-1);
}

beforeEach(() => {
  points = [buildPointDetail()];
  server.handle(api.createEquipment, addEquipment);
  server.handle(api.duplicateEquipment, addEquipment);
  server.handle(api.listPoints, () => buildPage(points));
  server.handle(api.getPoint, ({ path }) => findRecord(points, path.id));
  server.handle(api.createPoint, ({ body }) => buildPointDetail(body));
  server.handle(api.updatePoint, ({ body }) =>
    Object.assign(points[0], body, { version: body.version + 1 }),
  );
  server.handle(api.listThresholdChanges, () => buildPage([]));
});

async function openEquipmentList() {
  await renderApp({ role: 'admin' });
  await openDestination('Equipment');
}

async function openFromDetail(buttonName: 'Edit' | 'Thresholds') {
  await openEquipmentList();
  await pressButton('Chiller 1');
  await pressButton(buttonName);
}

test('new equipment in a project without buildings goes into the one that is added', async () => {
  serverData.projects.push(buildProject({ id: 'project-2', name: 'Bay Park' }));
  server.handle(
    api.createBuilding,
    ({ body }) => (serverData.buildings[1] = buildBuilding({ ...body, id: 'building-2' })),
  );
  await openEquipmentList();
  await screen.findByText('8 items');
  await pressButton('Add');
  await pressButton('Bay Park');
  await pressButton('Add building');
  await typeText('Building name', 'Hall');
  await typeText('Floors above ground', '2');
  await pressButton('Save');

  await typeText('Equipment name', 'Pump 1');
  await typeText('Code', 'P-01');
  await pressButton('Save');
  await screen.findByText('No points yet');
  expect(server.listRequests(api.createEquipment)[0].body.buildingId).toBe('building-2');
});

test('new equipment is sent with its floor, timeout and supplier', async () => {
  await openEquipmentList();
  await screen.findByText('4 items');
  await pressButton('Add');
  await typeText('Equipment name', 'Pump 1');
  await typeText('Code', 'P-01');
  await selectOption('Floor', '2F');
  await typeText('Offline after', '30');
  await pressButton(/^Supplied by/);
  await submitDialog('Chiller 1');
  await pressButton('Save');
  await screen.findByText('No points yet');
  expect(server.listRequests(api.createEquipment)[0].body).toEqual({
    name: 'Pump 1',
    code: 'P-01',
    systemType: 'hvac',
    buildingId: 'building-1',
    floor: 2,
    room: '',
    upstreamEquipmentId: 'equipment-1',
    isMonitored: true,
    offlineTimeoutSec: 1800,
  });
});

test('a code that is in use is refused at its field', async () => {
  server.handle(api.updateEquipment, () => {
    throw new Refusal(409, 'duplicate_code', 'code');
  });
  await openFromDetail('Edit');
  await screen.findByText('Details');
  await pressButton('Edit');
  await typeText('Code', 'CH-02');
  await pressButton('Save');
  await screen.findByText('Other equipment in the project has this code.');
  expect(server.listRequests(api.updateEquipment)[0].body).toMatchObject({
    code: 'CH-02',
    floor: -2,
    version: 1,
  });
});

test('a duplicate is offered the next code and is opened', async () => {
  await openFromDetail('Edit');
  await pressButton('Duplicate equipment');
  await submitDialog('Create copy');
  expect(await screen.findByText('CH-02')).toBeOnTheScreen();
});

test('a refused deletion is explained', async () => {
  server.handle(api.deleteEquipment, () => {
    throw new Refusal(409, 'equipment_has_open_work_orders');
  });
  await openFromDetail('Edit');
  await pressButton('Delete equipment');
  await submitDialog('Delete');
  expect(await screen.findByText(/open work orders cannot be deleted/)).toBeOnTheScreen();
});

test('a deletion closes every screen of the equipment', async () => {
  server.handle(api.deleteEquipment, () => void serverData.equipment.pop());
  await openFromDetail('Edit');
  await pressButton('Delete equipment');
  await submitDialog('Delete');
  expect(await screen.findByText('No equipment yet')).toBeOnTheScreen();
});

test('a meter is created with its energy type, multiplier and parent', async () => {
  points.push(
    buildPointDetail({ id: 'point-2', name: 'Main water', kind: 'meter', energyType: 'water' }),
  );
  await openFromDetail('Edit');
  await pressButton('Add point');
  await pressControl('radio', 'Meter');
  await typeText('Point name', 'Make-up water');
  await typeText('Key', 'water');
  await pressControl('radio', 'Water');
  await typeText('Multiplier', '0,1');
  await selectOption('Parent meter', 'Chiller 1 · Main water');
  await pressButton('Save');
  await screen.findByText('Added Make-up water');
  expect(server.listRequests(api.createPoint)[0].body).toEqual({
    equipmentId: 'equipment-1',
    kind: 'meter',
    name: 'Make-up water',
    key: 'water',
    unit: 'm³',
    energyType: 'water',
    multiplier: 0.1,
    parentPointId: 'point-2',
  });
});

test.each([
  ['Alarm when on', { alarmHigh: 0, alarmLow: null }],
  ['Alarm when off', { alarmHigh: null, alarmLow: 1 }],
])('%p saves %j with delay 0', async (label, expectedLimits) => {
  points = [buildPointDetail({ kind: 'binary', unit: '', alarmHigh: null })];
  await openFromDetail('Thresholds');
  await pressControl('radio', label);
  await pressButton('Save');
  await screen.findByText('Thresholds saved');
  expect(points[0]).toMatchObject({ ...expectedLimits, delaySec: 0 });
});

async function applyThresholdsToAll() {
  points.push(buildPointDetail({ id: 'point-2' }), buildPointDetail({ id: 'point-3', unit: '°F' }));
  await openFromDetail('Thresholds');
  await pressButton('Apply to other equipment');
  await screen.findByRole('checkbox');
  await submitDialog('Select all');
  await submitDialog('Done');
  await pressButton('Save');
}

test('thresholds are applied only to points with the same unit', async () => {
  server.handle(api.applyThresholds, () => ({ updatedCount: 1 }));
  await applyThresholdsToAll();
  await screen.findByText('Thresholds saved');
  expect(server.listRequests(api.applyThresholds)[0].body).toEqual({ pointIds: ['point-2'] });
});

test('after a refused copy, the next save sends the version of the first', async () => {
  server.handle(api.applyThresholds, () => {
    throw new Refusal(422, 'incompatible_point', 'pointIds');
  });
  await applyThresholdsToAll();
  await screen.findByText(/now has another type or unit/);

  server.handle(api.applyThresholds, () => ({ updatedCount: 1 }));
  await pressButton('Save');
  await screen.findByText('Thresholds saved');
  expect(server.listRequests(api.updatePoint).map(({ body }) => body.version)).toEqual([1, 2]);
});

test('the history names who changed a threshold, and from what', async () => {
  server.handle(api.listThresholdChanges, () =>
    buildPage([buildThresholdChange({ alarmHigh: 28 }, { alarmHigh: 30 })]),
  );
  await openFromDetail('Thresholds');
  await screen.findByText('Second admin');
  expect(screen.getByText('Alarm above: 28 °C → 30 °C')).toBeOnTheScreen();
});
