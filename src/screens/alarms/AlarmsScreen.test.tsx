import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAlarm,
  buildAlarmGroup,
  buildPage,
  buildPoint,
  getPastTime,
} from '../../../test/factories/core';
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

/** Lists the first two of a group of three alarms, as if the third were on a later page. */
function setGroup(recoveredCount = 0) {
  const group = buildAlarmGroup(['alarm-1', 'alarm-2', 'alarm-3']);
  group.alarms.slice(0, recoveredCount).forEach((alarm) => (alarm.recoveredAt = getPastTime(0)));
  serverData.alarms = [buildAlarm(), buildFlowAlarm(), buildAlarm({ id: 'alarm-3' })];
  server.handle(api.listAlarms, () => ({
    ...buildPage(serverData.alarms.slice(0, 2)),
    groups: [group],
  }));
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

test('a checked alarm that someone else resolves leaves the selection', async () => {
  serverData.alarms.push(buildFlowAlarm());
  await openAlarms();
  await pressButton('Select');
  await pressControl('checkbox', 'Temperature high');
  await pressControl('checkbox', 'Flow low');
  serverData.alarms[0].state = 'resolved';
  server.emitEvent('alarm:update');
  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

test('the value of an alarm is labelled when it is stale', async () => {
  serverData.equipment[0].points = [buildPoint({ lastAt: getPastTime(125) })];
  await openAlarms('tablet');
  expect(await screen.findByText('Stale · 2 min')).toBeOnTheScreen();
});

test('the trend of an alarm reaches back to its onset', async () => {
  serverData.alarms = [buildAlarm({ lastBreachStartedAt: getPastTime(2 * 86_400) })];
  await openAlarms('tablet');
  await screen.findByLabelText('Trend of Temperature');
  expect(server.listRequests(api.getTrend)[0].query.range).toBe('7d');
});

test('an alarm that is no longer permitted offers no action', async () => {
  await openAlarms();
  await pressButton('Temperature high');
  serverData.alarms = [];
  server.emitEvent('access:update');
  await screen.findByText('No longer available');
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('the alarm of equipment that is deleted meanwhile stays readable without its trend', async () => {
  await openAlarms();
  await pressButton('Temperature high');
  await screen.findByLabelText('Trend of Temperature');
  Object.assign(serverData.alarms[0], { state: 'resolved', resolvedAt: getPastTime(0) });
  serverData.alarms[0].equipment.deletedAt = getPastTime(0);
  server.emitEvent('alarm:update');
  await screen.findByText('Resolved');
  expect(screen.queryByLabelText('Trend of Temperature')).toBeNull();
});

describe('a common-cause group', () => {
  test('opens its likely source beside the list', async () => {
    const group = buildAlarmGroup(['alarm-2', 'alarm-1']);
    serverData.alarms = [buildAlarm({ group }), buildFlowAlarm({ group })];
    await openAlarms('tablet');
    expect(await screen.findByRole('heading', { name: 'Flow low' })).toBeOnTheScreen();
  });

  test('is acknowledged at once', async () => {
    setGroup();
    await openAlarms();
    await pressButton('Acknowledge all');
    await screen.findByText('3 alarms acknowledged');
    expect(serverData.alarms.map(({ state }) => state)).toEqual(Array(3).fill('acknowledged'));
  });

  test.each([
    [2, '2 back to normal'],
    [3, 'All back to normal'],
  ])('with %i recovered alarms says "%s"', async (recoveredCount, expectedText) => {
    setGroup(recoveredCount);
    await openAlarms();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('that is back to normal needs no acknowledgement before it is resolved', async () => {
    setGroup(3);
    await openAlarms();
    expect(screen.getByRole('button', { name: 'Resolve all' })).toBeOnTheScreen();
  });

  test('counts its remaining faults before it is resolved', async () => {
    setGroup(1);
    await openAlarms();
    setOnline(false);
    await pressButton('Acknowledge all');
    await pressButton('Resolve all');
    expect(await screen.findByText(/^2 of these faults are still present/)).toBeOnTheScreen();
  });

  test('that is resolved offline leaves the counts at once', async () => {
    setGroup(3);
    await openAlarms();
    await screen.findByText('All 3');
    setOnline(false);
    await pressButton('Resolve all');
    await pressButton('False alarm');
    await submitDialog('Resolve');
    expect(await screen.findByText('All')).toBeOnTheScreen();
  });
});

describe('an acknowledgement made offline', () => {
  beforeEach(async () => {
    await openAlarms();
    await screen.findByRole('tab', { name: 'Alarms, 1 not acknowledged' });
    setOnline(false);
    await pressButton('Temperature high');
    await pressButton('Acknowledge');
    await screen.findByText('To send');
  });

  test('shows at once', () => {
    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  test('clears the badge of the tab', async () => {
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: /^Alarms/ })).toHaveAccessibleName('Alarms');
  });

  test('is sent on reconnect', async () => {
    setOnline(true);
    await waitFor(() => expect(serverData.alarms[0].state).toBe('acknowledged'));
  });
});
