import { screen } from '@testing-library/react-native';

import { buildAlarm, buildProject } from '../../../test/factories/core';
import { Refusal } from '../../../test/FakeServer';
import { openDestination, pressButton, pressControl, typeText } from '../../../test/interactions';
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

describe('the dashboard', () => {
  beforeEach(async () => {
    const alarmCounts = { alarm: 1, offline: 0, warning: 0, unacknowledged: 1, total: 1 };
    serverData.projects = [buildProject({ alarmCounts, openAlarmCount: 1 })];
    serverData.alarms = [buildAlarm()];
    server.handle(api.getDashboard, () => ({
      statusCounts: buildProject().statusCounts,
      buildings: [],
      latestAlarms: serverData.alarms,
    }));
    await renderApp({ size: 'tablet' });
  });

  async function acknowledgeOffline() {
    await pressButton('Riverside Tower');
    await screen.findByText('Temperature high');
    setOnline(false);
    await pressButton('Temperature high');
    await pressButton('Acknowledge');
    await screen.findByText('To send');
    await pressButton('Back');
  }

  test('marks an alarm that was acknowledged offline', async () => {
    await acknowledgeOffline();
    expect(await screen.findByRole('button', { name: 'Temperature high' })).toHaveTextContent(
      /To send/,
    );
  });

  test('takes an alarm that was acknowledged offline off the totals', async () => {
    await acknowledgeOffline();
    await openDestination('Portfolio');
    expect(await screen.findByText('0 not acknowledged')).toBeOnTheScreen();
  });

  test('leads to the open alarms, although their tab was left on the resolved ones', async () => {
    await openDestination('Alarms');
    await pressControl('radio', 'Resolved');
    await openDestination('Portfolio');
    await pressButton('Riverside Tower');
    await pressButton('See all 1');
    expect(await screen.findByRole('radio', { name: 'Open' })).toBeChecked();
  });

  test('leads to the equipment without an earlier search', async () => {
    await openDestination('Equipment');
    await typeText('Name, code or room', 'boiler');
    await openDestination('Portfolio');
    await pressButton('Riverside Tower');
    await pressButton('All equipment');
    expect(await screen.findByLabelText('Name, code or room')).toHaveDisplayValue('');
  });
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
