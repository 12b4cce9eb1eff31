import {
  applyFloorPlanActions,
  applyPositionActions,
  findNextUnplaced,
  listAlarmMarkers,
  listFloorsByPlan,
} from './floorPlans';
import { buildBuilding, buildEquipment } from '../../test/factories/core';
import {
  buildBuildingWithPlan,
  buildEquipmentAlarm,
  FLOOR_PLAN,
} from '../../test/factories/location';

function buildPositionAction(version, planX) {
  const payload = { path: { id: 'equipment-1' }, body: { version, planX, planY: planX } };
  return { kind: 'setPlanPosition', status: 'pending', payload };
}

function buildPlanAction(kind, id, floor) {
  return { kind, status: 'pending', payload: { path: { id, floor }, plan: FLOOR_PLAN } };
}

test('queued positions apply in order, each with the next version', () => {
  const actions = [buildPositionAction(1, 0.2), buildPositionAction(2, 0)];
  expect(applyPositionActions(buildEquipment(), actions)).toMatchObject({
    planX: 0,
    version: 3,
    isPending: true,
  });
});

test('a queued position does not apply over a newer version', () => {
  const equipment = buildEquipment({ version: 2, planX: 0.9, planY: 0.9 });
  expect(applyPositionActions(equipment, [buildPositionAction(1, 0.2)])).toEqual(equipment);
});

test('queued plans and removals apply only to their own building', () => {
  const building = applyFloorPlanActions(buildBuildingWithPlan(), [
    buildPlanAction('deleteFloorPlan', 'building-1', -2),
    buildPlanAction('setFloorPlan', 'building-1', 1),
    buildPlanAction('setFloorPlan', 'building-2', 3),
  ]);
  expect(building.floorPlans).toEqual({ 1: { ...FLOOR_PLAN, isPending: true } });
  expect(building.pendingFloors).toEqual([-2, 1]);
});

test('floors with a plan come first, including floor 0', () => {
  const building = buildBuilding({ floorPlans: { 2: FLOOR_PLAN, 0: FLOOR_PLAN } });
  expect(listFloorsByPlan(building)).toEqual([0, 2, -2, -1, 1, 3]);
});

test('placed equipment gets one marker, for its first alarm', () => {
  const equipment = buildEquipment({ planX: 0, planY: 1 });
  const alarms = [
    buildEquipmentAlarm(equipment, { id: 'first' }),
    buildEquipmentAlarm(equipment, { severity: 'warning' }),
    buildEquipmentAlarm(buildEquipment({ id: 'unplaced' })),
  ];
  expect(listAlarmMarkers(alarms)).toEqual([
    { id: 'first', position: { x: 0, y: 1 }, tone: 'alarm' },
  ]);
});

test.each([
  [undefined, 'a'],
  ['a', 'c'],
  ['c', 'a'],
])('the unplaced equipment after %s is %s', (currentId, expectedId) => {
  const equipment = [
    buildEquipment({ id: 'a' }),
    buildEquipment({ id: 'b', planX: 0, planY: 0 }),
    buildEquipment({ id: 'c' }),
  ];
  expect(findNextUnplaced(equipment, currentId).id).toBe(expectedId);
});
