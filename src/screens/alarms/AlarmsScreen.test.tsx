import { screen, waitFor } from '@testing-library/react-native';

import { buildAlarm, buildAlarmGroup } from '../../../test/factories/core';
import {
  openDestination,
  pressButton,
  pressControl,
  submitDialog,
} from '../../../test/interactions';
import { renderApp, resizeWindow, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

const buildFlowAlarm = (fields = {}) =>
  buildAlarm({ id: 'alarm-2', pointName: 'Flow', code: 'low', ...fields });

async function openAlarms(size: 'phone' | 'tablet' = 'phone') {
  await renderApp({ size });
  await openDestination('Alarms');
  await screen.findByRole('button', { name: 'Temperature high' });
}

beforeEach(() => {
  serverData.alarms = [buildAlarm()];
});

test('a new alarm appears without a refresh', async () => {
  await openAlarms();
  serverData.alarms.unshift(buildFlowAlarm());
  server.emitEvent('alarm:new');
  expect(await screen.findByText('Flow low')).toBeOnTheScreen();
});

test('a new alarm does not replace the open detail', async () => {
  await openAlarms('tablet');
  serverData.alarms.unshift(buildFlowAlarm());
  server.emitEvent('alarm:new');
  await screen.findByText('Flow low');
  expect(screen.getByRole('heading', { name: 'Temperature high' })).toBeOnTheScreen();
});

test('an alarm that was raised while offline appears on reconnect', async () => {
  await openAlarms();
  setOnline(false);
  serverData.alarms.unshift(buildFlowAlarm());
  setOnline(true);
  expect(await screen.findByText('Flow low')).toBeOnTheScreen();
});

test('the selection survives a change of window size', async () => {
  serverData.alarms.push(buildFlowAlarm());
  await openAlarms('tablet');
  await pressButton('Flow low');
  resizeWindow('phone');
  resizeWindow('tablet');
  expect(await screen.findByRole('heading', { name: 'Flow low' })).toBeOnTheScreen();
});

test('resolving without a note is blocked', async () => {
  await openAlarms('tablet');
  await pressButton('Resolve');
  await submitDialog('Resolve');
  expect(await screen.findByText('Write a note to resolve')).toBeOnTheScreen();
  expect(server.listRequests(api.resolveAlarm)).toEqual([]);
});

test('resolving during a breach warns first', async () => {
  await openAlarms('tablet');
  await pressButton('Resolve');
  expect(await screen.findByText(/The fault is still present/)).toBeOnTheScreen();
});

test('a selection is resolved with one preset note', async () => {
  serverData.alarms.push(buildFlowAlarm());
  await openAlarms();
  await pressButton('Select');
  await pressControl('checkbox', 'Temperature high');
  await pressControl('checkbox', 'Flow low');
  await pressButton('Resolve');
  await pressButton('False alarm');
  await submitDialog('Resolve');
  await screen.findByText('No open alarms');
  expect(serverData.alarms.map(({ resolveNote }) => resolveNote)).toEqual([
    'False alarm',
    'False alarm',
  ]);
});

test('a group is acknowledged at once', async () => {
  const group = buildAlarmGroup(['alarm-1', 'alarm-2']);
  serverData.alarms = [buildAlarm({ group }), buildFlowAlarm({ group })];
  await openAlarms();
  await pressButton('Acknowledge all');
  await waitFor(() =>
    expect(serverData.alarms.map(({ state }) => state)).toEqual(['acknowledged', 'acknowledged']),
  );
});

describe('an acknowledgement made offline', () => {
  beforeEach(async () => {
    await openAlarms();
    setOnline(false);
    await pressButton('Temperature high');
    await pressButton('Acknowledge');
    await screen.findByText('To send');
  });

  test('shows at once', () => {
    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  test('is sent on reconnect', async () => {
    setOnline(true);
    await waitFor(() => expect(serverData.alarms[0].state).toBe('acknowledged'));
  });
});
