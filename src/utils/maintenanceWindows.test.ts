import { applyWindowActions, createWindowSchema, getWindowEnd } from './maintenanceWindows';
import { buildEquipment } from '../../test/factories/core';
import { buildMaintenanceWindow } from '../../test/factories/maintenance';
import type { PendingAction } from '../types/queue';

const TIME_ZONE = 'Asia/Shanghai';
const NOW = Date.parse('2030-03-01T02:00:00Z');
const VALUES = {
  isWholeBuilding: false,
  durationHours: null,
  endDate: '2030-03-01',
  endTime: '18:00',
  note: '',
};

test.each([
  [null, '2030-03-01T10:00:00Z'],
  [4, '2030-03-01T06:00:00Z'],
])('with durationHours %s the window ends at %s', (durationHours, expected) => {
  expect(getWindowEnd({ ...VALUES, durationHours }, TIME_ZONE, NOW)).toBe(Date.parse(expected));
});

test.each([
  [{ endTime: '10:00' }, 'The end time has already passed.'],
  [{ endDate: '2030-05-30' }, 'Planned work can last 90 days at most.'],
])('an end of %j is refused', (changes, expectedMessage) => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  expect(() => createWindowSchema(TIME_ZONE).validateSync({ ...VALUES, ...changes })).toThrow(
    expectedMessage,
  );
});

test.each([
  [{ id: 'window-2', buildingId: 'building-1' }, ['window-2', 'window-1']],
  [{ id: 'window-2', equipmentId: 'equipment-2' }, ['window-1']],
  [{ id: 'window-1', equipmentId: 'equipment-1' }, ['window-1']],
])('with the queued window %j the equipment has %j', (body, expectedIds) => {
  const action = { kind: 'createMaintenanceWindow', payload: { body } } as PendingAction;
  const windows = applyWindowActions([buildMaintenanceWindow()], [action], buildEquipment());
  expect(windows.map(({ id }) => id)).toEqual(expectedIds);
});
