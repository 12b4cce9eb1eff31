import { listFloors } from './buildings';
import type { PlanPosition } from './floorPlanGeometry';
import { formatFloor } from './text';
import type { Tone } from '../theme';
import type {
  AlarmRead,
  BuildingRead,
  EquipmentRead,
  EquipmentReference,
  FloorPlanRead,
} from '../types/api';
import type { PendingAction } from '../types/queue';

export type LocalFloorPlan = FloorPlanRead & { isPending?: boolean };

/** A building as the user's queued actions leave it. */
export interface LocalBuilding extends BuildingRead {
  floorPlans: Record<string, LocalFloorPlan>;
  /** The floors whose plan has a change or a removal in the queue. */
  pendingFloors: number[];
}

/** Equipment as the user's queued positions leave it. */
export type LocalEquipment<Equipment = EquipmentRead> = Equipment & { isPending?: boolean };

export interface PlanMarker {
  id: string;
  position: PlanPosition;
  tone: Tone;
}

export function applyFloorPlanActions(
  building: BuildingRead,
  actions: readonly PendingAction[],
): LocalBuilding {
  const floorPlans: LocalBuilding['floorPlans'] = { ...building.floorPlans };
  const pendingFloors: number[] = [];
  for (const action of actions) {
    if (action.kind !== 'setFloorPlan' && action.kind !== 'deleteFloorPlan') continue;
    const { id, floor } = action.payload.path;
    if (id !== building.id) continue;
    const isPending = action.status === 'pending';
    if (isPending) pendingFloors.push(floor);
    if (action.kind === 'setFloorPlan') floorPlans[floor] = { ...action.payload.plan, isPending };
    else delete floorPlans[floor];
  }
  return { ...building, floorPlans, pendingFloors };
}

/** Also advances `version`, so that a second position queued offline follows on from the first. */
export function applyPositionActions<Equipment extends EquipmentRead>(
  equipment: Equipment,
  actions: readonly PendingAction[],
): LocalEquipment<Equipment> {
  return actions.reduce<LocalEquipment<Equipment>>((result, action) => {
    if (action.kind !== 'setPlanPosition' || action.payload.path.id !== equipment.id) return result;
    const { version, planX = null, planY = null } = action.payload.body;
    if (version == null || version < result.version) return result;
    const isPending = action.status === 'pending';
    return { ...result, planX, planY, version: version + 1, isPending };
  }, equipment);
}

export function getPlanPosition({ planX, planY }: EquipmentReference): PlanPosition | undefined {
  return planX === null || planY === null ? undefined : { x: planX, y: planY };
}

export function createMarker(equipment: EquipmentReference, tone: Tone): PlanMarker | undefined {
  const position = getPlanPosition(equipment);
  return position && { id: equipment.id, position, tone };
}

/** Returns a marker for each placed item of `equipment` other than `excludedId`. */
export function listEquipmentMarkers(
  equipment: readonly EquipmentReference[],
  excludedId: string | undefined,
): PlanMarker[] {
  return equipment
    .filter(({ id }) => id !== excludedId)
    .flatMap((item) => createMarker(item, 'info') ?? []);
}

/** Returns one marker per placed equipment, with the id and severity of its first alarm. */
export function listAlarmMarkers(alarms: readonly AlarmRead[]): PlanMarker[] {
  const markers = new Map<string, PlanMarker>();
  for (const { id, equipment, severity } of alarms) {
    const marker = createMarker(equipment, severity);
    if (marker && !markers.has(equipment.id)) markers.set(equipment.id, { ...marker, id });
  }
  return [...markers.values()];
}

/** Returns the first unplaced item after `currentId`, continuing from the start of `equipment`. */
export function findNextUnplaced<Equipment extends EquipmentReference>(
  equipment: readonly Equipment[],
  currentId?: string,
): Equipment | undefined {
  const startIndex = equipment.findIndex(({ id }) => id === currentId) + 1;
  return [...equipment.slice(startIndex), ...equipment.slice(0, startIndex)].find(
    (item) => item.id !== currentId && !getPlanPosition(item),
  );
}

/** Like `listFloors`, with floor 0 if it has a plan or is one of `extraFloors`. */
export function listPlanFloors(building: BuildingRead, ...extraFloors: number[]): number[] {
  const planFloors = Object.keys(building.floorPlans).map(Number);
  return [...new Set([...listFloors(building), ...planFloors, ...extraFloors])].sort(
    (first, second) => first - second,
  );
}

export function formatFloorName(buildingName: string, floor: number): string {
  return `${buildingName} ${formatFloor(floor)}`;
}

/** Returns the floors that have a plan and then the others, each from the lowest up. */
export function listFloorsByPlan(building: BuildingRead): number[] {
  const floors = listPlanFloors(building);
  const hasPlan = (floor: number): boolean => floor in building.floorPlans;
  return [...floors.filter(hasPlan), ...floors.filter((floor) => !hasPlan(floor))];
}
