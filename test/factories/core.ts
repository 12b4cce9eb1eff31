import type { Profile } from '../../src/stores/sessionStore';
import type {
  AlarmDetail,
  AlarmGroup,
  BuildingRead,
  EquipmentDetail,
  PointRead,
  ProjectSummary,
} from '../../src/types/api';

export function getPastTime(ageSec: number) {
  return new Date(Date.now() - ageSec * 1000).toISOString();
}

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    userId: 'user-1',
    name: 'Technician',
    email: 'user@example.com',
    language: 'en',
    lastSignedInAt: getPastTime(0),
    role: 'technician',
    projectIds: ['project-1'],
    pushTokens: [],
    isAlarmPushEnabled: true,
    isOfflinePushEnabled: true,
    active: true,
    version: 1,
    ...fields,
  };
}

export function buildProject(fields: Partial<ProjectSummary> = {}): ProjectSummary {
  return {
    id: 'project-1',
    name: 'Riverside Tower',
    city: 'Shanghai',
    lat: 31.2,
    lng: 121.5,
    floorArea: 2000,
    timeZone: 'Asia/Shanghai',
    escalationTimeoutSec: 900,
    version: 1,
    createdAt: getPastTime(86_400),
    equipmentCount: 4,
    onlineCount: 3,
    openAlarmCount: 0,
    statusCounts: { normal: 3, warning: 0, alarm: 0, offline: 1, monitored: 4, total: 4 },
    alarmCounts: { alarm: 0, offline: 0, warning: 0, unacknowledged: 0, total: 0 },
    ...fields,
  };
}

export function buildBuilding(fields: Partial<BuildingRead> = {}): BuildingRead {
  return {
    id: 'building-1',
    projectId: 'project-1',
    name: 'Tower A',
    floors: 3,
    basementFloorCount: 2,
    floorPlans: {},
    version: 1,
    ...fields,
  };
}

export function buildPoint(fields: Partial<PointRead> = {}): PointRead {
  return {
    id: 'point-1',
    projectId: 'project-1',
    equipmentId: 'equipment-1',
    key: 'temperature',
    name: 'Temperature',
    unit: '°C',
    kind: 'analog',
    energyType: null,
    multiplier: 1,
    parentPointId: null,
    warnLow: null,
    warnHigh: null,
    alarmLow: null,
    alarmHigh: 30,
    delaySec: 60,
    hysteresis: 0,
    lastValue: 21.5,
    lastAt: getPastTime(5),
    version: 1,
    ...fields,
  };
}

export function buildEquipment(fields: Partial<EquipmentDetail> = {}): EquipmentDetail {
  return {
    id: 'equipment-1',
    projectId: 'project-1',
    buildingId: 'building-1',
    buildingName: 'Tower A',
    code: 'CH-01',
    name: 'Chiller 1',
    systemType: 'hvac',
    floor: -2,
    room: 'Chiller room',
    planX: null,
    planY: null,
    upstreamEquipmentId: null,
    upstreamEquipment: null,
    isMonitored: true,
    offlineTimeoutSec: 600,
    status: 'normal',
    lastSeenAt: getPastTime(5),
    deletedAt: null,
    version: 1,
    points: [buildPoint()],
    ...fields,
  };
}

export function buildAlarm(fields: Partial<AlarmDetail> = {}): AlarmDetail {
  return {
    id: 'alarm-1',
    projectId: 'project-1',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    pointId: 'point-1',
    pointName: 'Temperature',
    unit: '°C',
    code: 'high',
    message: 'Temperature high',
    severity: 'alarm',
    state: 'active',
    value: 32,
    limit: 30,
    startedAt: getPastTime(600),
    lastBreachStartedAt: getPastTime(600),
    occurrenceCount: 1,
    isPlanned: false,
    recoveredAt: null,
    ackBy: null,
    ackAt: null,
    resolvedBy: null,
    resolvedAt: null,
    resolveNote: null,
    workOrderId: null,
    workOrderNumber: null,
    group: null,
    events: [],
    ...fields,
  };
}

export function buildAlarmGroup(alarmIds: string[], fields: Partial<AlarmGroup> = {}): AlarmGroup {
  return {
    id: alarmIds[0],
    alarms: alarmIds.map((id) => buildAlarm({ id })),
    buildingName: 'Tower A',
    spanSec: 480,
    sourceAlarmId: alarmIds[0],
    sourceEquipmentName: 'Pump 2',
    suppliedEquipmentCount: 0,
    suppliedEquipmentNames: [],
    ...fields,
  };
}
