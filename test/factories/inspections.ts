import { buildEquipment, getPastTime } from './core';
import type {
  CheckItem,
  EquipmentReference,
  RoundDetail,
  RoundStopRead,
  TemplateDetail,
} from '../../src/types/api';

const OWNERSHIP = {
  projectId: 'project-1',
  projectName: 'Riverside Tower',
  timeZone: 'Asia/Shanghai',
  assigneeId: 'user-1',
  assignee: { userId: 'user-1', name: 'Technician' },
};

export function buildCheckItem(fields: Partial<CheckItem> = {}): CheckItem {
  return {
    id: 'vibration',
    label: 'Vibration',
    type: 'number',
    required: true,
    min: 0,
    max: 10,
    unit: 'mm/s',
    expectedAnswer: null,
    ...fields,
  };
}

export function buildStop(equipmentFields: Partial<EquipmentReference> = {}): RoundStopRead {
  const equipment = buildEquipment(equipmentFields);
  return {
    equipmentId: equipment.id,
    equipment,
    isRequired: equipment.deletedAt === null,
    scannedAt: null,
    unreachableReason: null,
    flagCount: 0,
  };
}

export function buildRound(fields: Partial<RoundDetail> = {}): RoundDetail {
  const stops = fields.stops ?? [buildStop()];
  return {
    ...OWNERSHIP,
    id: 'round-1',
    templateId: 'template-1',
    name: 'Chiller room daily',
    frequency: 'daily',
    state: 'scheduled',
    createdAt: getPastTime(3600),
    startDate: '2099-01-01',
    dueDate: '2099-01-01',
    withdrawnAt: null,
    startedAt: null,
    submittedAt: null,
    submitter: null,
    isLate: false,
    flagCount: 0,
    stopFlagCount: null,
    stopCount: stops.length,
    stops,
    items: [buildCheckItem()],
    results: [],
    previousValues: [],
    workOrders: [],
    ...fields,
  };
}

export function buildTemplate(fields: Partial<TemplateDetail> = {}): TemplateDetail {
  const equipment = fields.equipment ?? [buildEquipment()];
  return {
    ...OWNERSHIP,
    id: 'template-1',
    version: 1,
    name: 'Chiller room daily',
    frequency: 'daily',
    createdAt: getPastTime(86_400),
    nextRoundDate: '2099-01-02',
    items: [buildCheckItem()],
    equipment,
    equipmentIds: equipment.map(({ id }) => id),
    ...fields,
  };
}
