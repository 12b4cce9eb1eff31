import { getPastTime } from './core';
import type {
  EnergyBucket,
  EnergyComparison,
  EnergyCorrectionRead,
  EnergyFlag,
  EnergyRateRead,
  EnergyReport,
  MeterConsumption,
  OpeningHoursRead,
} from '../../src/types/api';

export function buildMeter(fields: Partial<MeterConsumption> = {}): MeterConsumption {
  return {
    pointId: 'meter-1',
    equipmentId: 'equipment-1',
    name: 'Main meter',
    depth: 0,
    isDeleted: false,
    consumption: 120,
    ...fields,
  };
}

/** `start` is a date in Shanghai, or a time with an offset. */
export function buildBucket(
  start: string,
  consumption: number | null,
  flags: EnergyFlag[] = [],
): EnergyBucket {
  return {
    startsAt: start.includes('T') ? start : `${start}T00:00:00+08:00`,
    consumption,
    flags,
    flagSources: flags.map((flag) => ({ flag, pointId: 'meter-1', name: 'Main meter' })),
  };
}

export function buildComparison(fields: Partial<EnergyComparison> = {}): EnergyComparison {
  return {
    previousFrom: '2025-02-01',
    previousTo: '2025-02-28',
    previousConsumption: null,
    changePercent: null,
    isSameSpan: true,
    isPreviousPartial: false,
    ...fields,
  };
}

export function buildEnergyReport(fields: Partial<EnergyReport> = {}): EnergyReport {
  return {
    totalConsumption: 120,
    intensity: 0.06,
    outsideHoursPercent: 31,
    comparison: buildComparison(),
    cost: null,
    emissions: null,
    buckets: [
      buildBucket('2025-03-01', 0),
      buildBucket('2025-03-02', null),
      buildBucket('2025-03-03', 120, ['reset']),
    ],
    previousBuckets: [buildBucket('2025-02-03', 95)],
    meters: [
      buildMeter(),
      buildMeter({ pointId: 'meter-2', name: 'Chiller plant', depth: 1, consumption: 40 }),
    ],
    ...fields,
  };
}

export function buildCorrection(fields: Partial<EnergyCorrectionRead> = {}): EnergyCorrectionRead {
  return {
    id: 'correction-1',
    pointId: 'meter-1',
    pointName: 'Energy',
    equipmentName: 'Main meter',
    day: '2025-03-03',
    consumption: 95,
    originalConsumption: 120,
    reason: 'Meter replaced',
    author: { userId: 'user-1', name: 'Manager' },
    createdAt: getPastTime(60),
    revertedBy: null,
    revertedAt: null,
    ...fields,
  };
}

export function buildRate(fields: Partial<EnergyRateRead> = {}): EnergyRateRead {
  return {
    id: 'rate-1',
    projectId: 'project-1',
    type: 'electricity',
    kind: 'price',
    startsOn: '2025-01-01',
    value: 0.82,
    currency: 'CNY',
    ...fields,
  };
}

export function buildOpeningHours(): OpeningHoursRead {
  return { opensAtMinute: 480, closesAtMinute: 1080, weekdays: [1, 2, 3, 4, 5], version: 3 };
}
