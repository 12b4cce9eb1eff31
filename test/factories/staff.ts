import { buildProfile } from './core';
import type { StaffRead, StaffWorkload, WorkOrderCounts } from '../../src/types/api';
import type { PushMessage } from '../../src/types/deviceServices';

export function buildStaff(fields: Partial<StaffRead> = {}): StaffRead {
  return buildProfile({
    userId: 'user-2',
    name: 'Night technician',
    email: 'night@example.com',
    ...fields,
  });
}

export function buildWorkload(name: string, counts: Partial<WorkOrderCounts> = {}): StaffWorkload {
  return {
    userId: name,
    name,
    role: 'technician',
    workOrders: { openCount: 0, inProgressCount: 0, overdueCount: 0, ...counts },
  };
}

export function buildPushMessage(fields: Partial<PushMessage> = {}): PushMessage {
  return {
    id: 'push-1',
    title: 'Alarm: Chiller 1',
    body: 'Temperature high · 32 °C',
    alarmId: 'alarm-1',
    severity: 'alarm',
    ...fields,
  };
}
