import { screen } from '@testing-library/react-native';

import { buildAlarm, buildProject } from '../../../test/factories/core';
import { Refusal } from '../../../test/FakeServer';
import { pressButton, typeText } from '../../../test/interactions';
import { renderApp, restartApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

test('a project card shows the online share and the faults', async () => {
  await renderApp();
  expect(await screen.findByText('75% online · 1 offline')).toBeOnTheScreen();
});

test.each([
  ['admin', 'Create your first project'],
  ['technician', 'Ask your administrator to add you to a project.'],
] as const)('without projects, the %s is told the next step', async (role, expectedText) => {
  serverData.projects = [];
  await renderApp({ role });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a search matches the city', async () => {
  serverData.projects.push(buildProject({ id: 'project-2', name: 'Bay Park', city: 'Shenzhen' }));
  await renderApp();
  await typeText('Search projects', 'shenzhen');
  expect(screen.getByText('Bay Park')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside Tower')).toBeNull();
});

test('a failed load can be retried', async () => {
  server.handle(api.listProjects, () => {
    throw new Refusal(500, 'internal_error');
  });
  await renderApp();
  await screen.findByText('This could not be loaded');
  server.handle(api.listProjects, () => ({ items: serverData.projects, nextCursor: null }));
  await pressButton('Retry');
  expect(await screen.findByText('Riverside Tower')).toBeOnTheScreen();
});

test('an offline start shows the cached projects under the banner', async () => {
  await renderApp();
  await screen.findByText('Riverside Tower');
  setOnline(false);
  await restartApp();
  expect(await screen.findByText('Riverside Tower')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing last known data')).toBeOnTheScreen();
});

test('a project opens its dashboard with the latest alarms', async () => {
  server.handle(api.getDashboard, () => ({
    statusCounts: buildProject().statusCounts,
    buildings: [],
    latestAlarms: [buildAlarm()],
  }));
  await renderApp();
  await pressButton('Riverside Tower');
  expect(await screen.findByText('Temperature high')).toBeOnTheScreen();
});

test.each([
  ['technician', 'phone', ['Portfolio', 'My work', 'Alarms', 'Work orders', 'More']],
  ['manager', 'phone', ['Portfolio', 'Alarms', 'Work orders', 'Inspections', 'More']],
  [
    'technician',
    'tablet',
    ['Portfolio', 'My work', 'Alarms', 'Work orders', 'Inspections', 'Equipment', 'Settings'],
  ],
] as const)('a %s on a %s has their own destinations', async (role, size, expectedLabels) => {
  await renderApp({ role, size });
  expect((await screen.findAllByRole('tab')).map(({ props }) => props.accessibilityLabel)).toEqual(
    expectedLabels,
  );
});
