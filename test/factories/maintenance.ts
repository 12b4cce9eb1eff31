import { buildEquipment, getPastTime } from './core';
import type { MaintenancePlanRead, MaintenanceWindowRead } from '../../src/types/api';

export function buildMaintenancePlan(
  fields: Partial<MaintenancePlanRead> = {},
): MaintenancePlanRead {
  return {
    id: 'plan-1',
    projectId: 'project-1',
    projectName: 'Riverside Tower',
    timeZone: 'Asia/Shanghai',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    title: 'Take an oil sample',
    description: '',
    priority: 'normal',
    assigneeId: null,
    assignee: null,
    firstDate: '2090-01-31',
    nextDate: '2090-01-31',
    intervalCount: 3,
    intervalUnit: 'month',
    dueAfterDays: 0,
    lastRaisedDate: null,
    unfinishedWorkOrder: null,
    createdAt: getPastTime(60),
    version: 1,
    ...fields,
  };
}

export function buildMaintenanceWindow(
  fields: Partial<MaintenanceWindowRead> = {},
): MaintenanceWindowRead {
  return {
    id: 'window-1',
    projectId: 'project-1',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    buildingId: null,
    buildingName: null,
    note: '',
    creator: { userId: 'user-3', name: 'Manager' },
    createdAt: getPastTime(60),
    endsAt: getPastTime(-3600),
    endedAt: null,
    ...fields,
  };
}
