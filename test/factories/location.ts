import { buildAlarm, buildBuilding } from './core';
import type { AlarmDetail, BuildingRead, EquipmentDetail } from '../../src/types/api';

export const FLOOR_PLAN = { imageId: 'image-1', width: 2000, height: 1000 };

/** The default building, with a plan for B2, which is the default equipment's floor. */
export function buildBuildingWithPlan(fields: Partial<BuildingRead> = {}) {
  return buildBuilding({ floorPlans: { '-2': FLOOR_PLAN }, ...fields });
}

export function buildEquipmentAlarm(equipment: EquipmentDetail, fields: Partial<AlarmDetail> = {}) {
  return buildAlarm({
    id: `alarm-${equipment.id}`,
    equipmentId: equipment.id,
    equipment,
    ...fields,
  });
}
