import { buildEquipment, getPastTime } from './core';
import type { EarlyWarningRead } from '../../src/types/api';

export function buildEarlyWarning(fields: Partial<EarlyWarningRead> = {}): EarlyWarningRead {
  return {
    id: 'warning-1',
    projectId: 'project-1',
    equipment: buildEquipment(),
    pointId: 'point-1',
    pointName: 'Temperature',
    unit: '°C',
    kind: 'high',
    onsetAt: getPastTime(6 * 3600),
    startedAt: getPastTime(0),
    detectedAt: getPastTime(0),
    endedAt: null,
    dismissedAt: null,
    value: 26.4321,
    usualLow: null,
    usualHigh: null,
    changePerDay: null,
    limit: null,
    reachesLimitAt: null,
    frozenSince: null,
    ...fields,
  };
}
