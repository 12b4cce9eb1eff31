import type { EquipmentStatus, ReadingRead } from '../../types/api';
import type { PushMessage } from '../../types/deviceServices';

/** The events that the server emits, with the parts of their data that the app reads. */
export interface ServerEvents {
  'point:update': ReadingRead & { pointId: string };
  'equipment:status': { equipmentId: string; status: EquipmentStatus };
  'alarm:new': unknown;
  'alarm:update': unknown;
  'workOrder:update': unknown;
  'round:update': unknown;
  'maintenanceWindow:update': unknown;
  'earlyWarning:update': unknown;
  'setup:update': unknown;
  'access:update': unknown;
  push: PushMessage;
}

export type ServerEventName = keyof ServerEvents;
