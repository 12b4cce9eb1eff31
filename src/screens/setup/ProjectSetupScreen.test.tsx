import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { findRecord } from '../../../test/coreRoutes';
import { buildEquipment, buildPage, buildProject } from '../../../test/factories/core';
import { buildGateway, buildPointDetail, buildRejection } from '../../../test/factories/setup';
import { Refusal } from '../../../test/FakeServer';
import { pressButton, selectOption, submitDialog, typeText } from '../../../test/interactions';
import { renderApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

let gateways;
let points;

beforeEach(() => {
  gateways = [];
  points = [buildPointDetail({ lastAt: null })];
  server.handle(api.getProject, ({ path }) => findRecord(serverData.projects, path.id));
  server.handle(api.getBuilding, ({ path }) => findRecord(serverData.buildings, path.id));
  server.handle(api.getDashboard, () => ({
    statusCounts: buildProject().statusCounts,
    buildings: [],
    latestAlarms: [],
  }));
  server.handle(api.listPoints, () => buildPage(points));
  server.handle(api.listGateways, () => buildPage(gateways));
  server.handle(api.getGateway, ({ path }) => findRecord(gateways, path.id));
  server.handle(api.createGateway, ({ body }) => {
    gateways.push(buildGateway(body));
    return { ...gateways.at(-1), apiKey: 'prg_secret' };
  });
});

async function openDashboard() {
  await renderApp({ role: 'admin' });
  await pressButton('Riverside Tower');
}

async function openSetup() {
  await openDashboard();
  await pressButton('Set up');
}

async function createGateway() {
  await pressButton('Add gateway');
  await submitDialog('Create key');
}

async function deleteProject(typedName: string) {
  server.handle(api.deleteProject, () => void serverData.projects.pop());
  await openSetup();
  await pressButton('Delete project');
  await typeText('Type the project’s name to confirm', typedName);
  await submitDialog('Delete project');
}

async function openGuide() {
  serverData.projects = [buildProject({ onlineCount: 0 })];
  serverData.equipment = [buildEquipment({ status: 'offline', lastSeenAt: null })];
  await openDashboard();
  await screen.findByText(/^Get to live data/);
}

test('a project is created with the position and time zone of a preset city', async () => {
  serverData.projects = [];
  server.handle(api.createProject, ({ body }) => (serverData.projects[0] = buildProject(body)));
  await renderApp({ role: 'admin' });
  await pressButton('New project');
  await typeText('Project name', 'Harbour Centre');
  await typeText('Floor area', '2000');
  await typeText('City', 'Hong Kong');
  await typeText('Escalate after', '20');
  await pressButton('Create project');
  await screen.findByText('Latest alarms');
  expect(server.listRequests(api.createProject)[0].body).toEqual({
    name: 'Harbour Centre',
    floorArea: 2000,
    city: 'Hong Kong',
    lat: 22.32,
    lng: 114.17,
    timeZone: 'Asia/Hong_Kong',
    escalationTimeoutSec: 1200,
  });
});

test('an edit starts from the server’s record, not from the cache', async () => {
  await openSetup();
  await screen.findByText('Details');
  serverData.projects[0].floorArea = 2500;
  await pressButton('Edit');
  expect(await screen.findByLabelText('Floor area')).toHaveDisplayValue('2500');
});

test('an edit does not overwrite a change made while the form was open', async () => {
  server.handle(api.updateProject, () => {
    throw new Refusal(409, 'stale_version');
  });
  await openSetup();
  await pressButton('Edit');
  await typeText('Project name', 'Riverside Plaza');

  Object.assign(serverData.projects[0], { version: 2, city: 'Suzhou' });
  server.emitEvent('setup:update', { projectId: 'project-1' });
  await screen.findAllByText('Suzhou', { includeHiddenElements: true });
  await pressButton('Save');

  await screen.findByText(/Someone else changed this/);
  expect(server.listRequests(api.updateProject)[0].body.version).toBe(1);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Riverside Plaza');
});

test('a project is not deleted with another name', async () => {
  await deleteProject('Riverside');
  await screen.findByText('This is not the project’s name.');
  expect(server.listRequests(api.deleteProject)).toEqual([]);
});

test('deleting a project leaves the user on Portfolio', async () => {
  await deleteProject('Riverside Tower');
  await screen.findByText('Create your first project');
  expect(server.listRequests(api.deleteProject)[0].query).toEqual({ name: 'Riverside Tower' });
});

test('deleting a building closes its edited form without a question', async () => {
  server.handle(api.deleteBuilding, () => void serverData.buildings.pop());
  await openSetup();
  await pressButton('Tower A');
  await typeText('Building name', 'Tower');
  await pressButton('Delete building');
  await screen.findByText('Delete Tower A?');
  await submitDialog('Delete');
  expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
});

test('a building added offline is shown as not sent', async () => {
  await openSetup();
  await pressButton('Add building');
  setOnline(false);
  await typeText('Building name', 'Podium');
  await typeText('Floors above ground', '4');
  await pressButton('Save');
  await screen.findByText('To send');
  expect(screen.getByText(/^Podium/)).toBeOnTheScreen();
});

test('labels are requested for the chosen floor', async () => {
  server.handle(api.emailLabels, () => ({ email: 'user@example.com', labelCount: 4 }));
  await openSetup();
  await pressButton('QR labels');
  await selectOption('Floor', '2F');
  await submitDialog('Email me the labels');
  await screen.findByText('On its way to user@example.com');
  expect(server.listRequests(api.emailLabels)[0].body).toEqual({
    projectId: 'project-1',
    buildingId: null,
    floor: 2,
    equipmentIds: null,
  });
});

test('the guide does not count a revoked gateway', async () => {
  gateways = [buildGateway({ revokedAt: '2027-01-01T00:00:00Z' })];
  await openGuide();
  expect(screen.getByText('Connect a gateway')).toBeOnTheScreen();
});

test('the guide ends with the first data', async () => {
  await openGuide();
  serverData.equipment = [buildEquipment({ status: 'offline' })];
  server.emitEvent('setup:update', { projectId: 'project-1' });
  await waitFor(() => expect(screen.queryAllByText(/^Get to live data/).length).toBe(0));
});

test('a new key can be shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSetup();
  await createGateway();
  await screen.findByText(/Bearer prg_secret/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Share' })[0]);
  expect(share).toHaveBeenCalledWith({ message: 'prg_secret' });
});

test('a new key is not kept after its screen is left', async () => {
  await openSetup();
  await createGateway();
  await screen.findByText(/Bearer prg_secret/);
  await pressButton('Back');
  await pressButton('Gateway 1');
  await screen.findByText(/Bearer GATEWAY_KEY/);
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain('prg_secret');
});

test('creating a gateway offline fails instead of being queued', async () => {
  await openSetup();
  setOnline(false);
  await createGateway();
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
});

test('a key is revoked after a confirmation', async () => {
  gateways = [buildGateway()];
  server.handle(api.revokeGateway, () =>
    Object.assign(gateways[0], { revokedAt: '2020-01-02T01:30:00Z' }),
  );
  await openSetup();
  await pressButton('Basement gateway');
  await pressButton('Revoke key');
  await submitDialog('Revoke key');
  expect(await screen.findByText('Revoked: 2 Jan 2020 09:30')).toBeOnTheScreen();
});

test('a revoked gateway is replaced from its own screen', async () => {
  gateways = [buildGateway({ id: 'gateway-0', revokedAt: '2027-01-01T00:00:00Z' })];
  await openSetup();
  await pressButton('Basement gateway');
  await screen.findByText(/Add a new gateway to replace it/);
  await createGateway();
  expect(await screen.findByText('prg_secret')).toBeOnTheScreen();
});

test.each([
  ['Code', 'AHU-07', {}],
  ['Key', 'supply_temp', { reason: 'unknown_point', equipmentId: 'equipment-1' }],
] as const)('a rejection opens a form with the %s %s', async (label, expectedValue, fields) => {
  gateways = [buildGateway({ rejections: [buildRejection(fields)] })];
  await openSetup();
  await pressButton('Basement gateway');
  await pressButton('AHU-07 · supply_temp');
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(expectedValue);
});

test('an invitation that starts from a project has that project selected', async () => {
  await openSetup();
  await pressButton(/^Invite staff/);
  expect(await screen.findByRole('checkbox', { name: /Riverside Tower/ })).toBeChecked();
});
