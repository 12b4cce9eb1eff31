import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEquipment, buildPoint, getPastTime } from '../../../test/factories/core';
import { openDestination, pressButton, selectOption, typeText } from '../../../test/interactions';
import { renderApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as liveReading from '../../hooks/equipment/useLiveReading';
import { useLiveValueStore } from '../../stores/liveValueStore';

// Without a ticking clock, a point renders again only when its data changes.
jest.mock('../../hooks/common/useNow', () => ({ useNow: () => Date.now() }));

async function openEquipment(size: 'phone' | 'tablet' = 'phone') {
  await renderApp({ size });
  await openDestination('Equipment');
}

test('the status filter narrows the list', async () => {
  serverData.equipment.push(
    buildEquipment({ id: 'equipment-2', name: 'Lift 4', status: 'offline' }),
  );
  await openEquipment();
  await screen.findByText('Chiller 1');
  await selectOption('Status', 'Offline');
  await waitFor(() => expect(screen.queryAllByText('Chiller 1').length).toBe(0));
  expect(screen.getByText('Lift 4')).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  await openEquipment();
  await typeText('Name, code or room', 'boiler');
  await pressButton('Clear filters');
  expect(await screen.findByText('Chiller 1')).toBeOnTheScreen();
});

test('a point update from the socket replaces the value', async () => {
  await openEquipment('tablet');
  await screen.findByLabelText('Trend of Temperature');
  server.emitEvent('point:update', { pointId: 'point-1', value: 4.25, ts: getPastTime(0) });
  expect(await screen.findByText('4.25')).toBeOnTheScreen();
});

test('a point update re-renders that point only', async () => {
  serverData.equipment[0].points.push(
    buildPoint({ id: 'point-2', name: 'Pressure', lastValue: 3 }),
  );
  await openEquipment('tablet');
  await screen.findByLabelText('Trend of Temperature');
  const readingHook = jest.spyOn(liveReading, 'useLiveReading');
  // The update is synchronous, so that no response can cause a render meanwhile.
  act(() => useLiveValueStore.setState({ 'point-2': { value: 4.25, ts: getPastTime(0) } }));
  expect(screen.getByText('4.25')).toBeOnTheScreen();
  expect(readingHook.mock.calls.map(([point]) => point.id)).toEqual(['point-2']);
});

test.each([
  [90, '1 min ago'],
  [125, 'Stale · 2 min'],
])('a value of %i s is labelled "%s"', async (ageSec, expectedText) => {
  serverData.equipment[0].points = [buildPoint({ lastAt: getPastTime(ageSec) })];
  await openEquipment('tablet');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('equipment that was deleted says so', async () => {
  await openEquipment();
  await screen.findByText('Chiller 1');
  serverData.equipment = [];
  await pressButton('Chiller 1');
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('offline, equipment that is only in a cached list shows what the list knows', async () => {
  await openEquipment();
  await screen.findByText('Chiller 1');
  setOnline(false);
  await pressButton('Chiller 1');
  await screen.findByText('Values and history need a connection');
  expect(screen.getByRole('heading', { name: 'Chiller 1' })).toBeOnTheScreen();
});
