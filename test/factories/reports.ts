import { getPastTime } from './core';
import { buildComparison } from './energy';
import type { MonthlyReport } from '../../src/types/api';

export function buildMonthlyReport(fields: Partial<MonthlyReport> = {}): MonthlyReport {
  return {
    projectName: 'Riverside Tower',
    month: '2025-03',
    isUnfinished: true,
    generatedAt: getPastTime(0),
    alarms: {
      alarmCount: 3,
      unresolvedCount: 3,
      medianAcknowledgeSec: 450,
      medianResolveSec: null,
      systems: [{ systemType: 'hvac', alarm: 2, offline: 0, warning: 1, total: 3 }],
      topEquipment: [
        {
          equipmentId: 'equipment-1',
          code: 'CH-01',
          name: 'Chiller 1',
          systemType: 'hvac',
          isDeleted: false,
          occurrenceCount: 4,
        },
      ],
    },
    workOrders: {
      onTimeCount: 3,
      lateCount: 1,
      overdueCount: 0,
      upcomingCount: 2,
      onTimePercent: 75,
    },
    rounds: {
      onTimeCount: 0,
      lateCount: 0,
      overdueCount: 0,
      upcomingCount: 0,
      onTimePercent: null,
    },
    technicians: [
      {
        userId: 'user-2',
        name: 'Technician',
        workOrderCount: 4,
        workedSec: 5400,
        roundCount: 0,
        lateCount: 1,
      },
    ],
    energy: [
      {
        type: 'electricity',
        consumption: 120,
        comparison: buildComparison({ previousConsumption: 100, changePercent: 20 }),
      },
      { type: 'water', consumption: 8, comparison: buildComparison({ isPreviousPartial: true }) },
    ],
    ...fields,
  };
}
