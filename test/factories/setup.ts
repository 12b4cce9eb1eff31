import { buildEquipment, buildPoint, getPastTime } from './core';
import type {
  GatewayDetail,
  GatewayRejectionRead,
  PointDetail,
  ThresholdChangeRead,
  Thresholds,
} from '../../src/types/api';

export function buildPointDetail(fields: Partial<PointDetail> = {}): PointDetail {
  return { ...buildPoint(), equipment: buildEquipment(), ...fields };
}

export function buildGateway(fields: Partial<GatewayDetail> = {}): GatewayDetail {
  return {
    id: 'gateway-1',
    projectId: 'project-1',
    name: 'Basement gateway',
    createdAt: getPastTime(3600),
    lastContactAt: null,
    revokedAt: null,
    rejections: [],
    ...fields,
  };
}

export function buildRejection(fields: Partial<GatewayRejectionRead> = {}): GatewayRejectionRead {
  return {
    equipmentCode: 'AHU-07',
    pointKey: 'supply_temp',
    reason: 'unknown_equipment',
    equipmentId: null,
    readingCount: 1,
    lastRejectedAt: getPastTime(60),
    ...fields,
  };
}

export function buildThresholdChange(
  oldFields: Partial<Thresholds>,
  newFields: Partial<Thresholds>,
): ThresholdChangeRead {
  const defaults = {
    warnLow: null,
    warnHigh: null,
    alarmLow: null,
    alarmHigh: null,
    delaySec: 60,
    hysteresis: 0,
  };
  return {
    id: 'change-1',
    createdAt: getPastTime(600),
    actor: { userId: 'user-2', name: 'Second admin' },
    oldThresholds: { ...defaults, ...oldFields },
    newThresholds: { ...defaults, ...newFields },
  };
}
