import { FLOOR_PAGE_SIZE, useBuildingPlans, usePositionedEquipment } from './useFloorData';
import { useAccount } from '../../context/AccountContext';
import { findCachedOpenAlarms } from '../../services/alarms';
import type { Tone } from '../../theme';
import type { EquipmentDetail, EquipmentReference } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { applyAlarmActions, type LocalAlarm } from '../../utils/alarmActions';
import {
  createMarker,
  listAlarmMarkers,
  type LocalBuilding,
  type LocalEquipment,
  type LocalFloorPlan,
  type PlanMarker,
} from '../../utils/floorPlans';
import { useAlarmList } from '../alarms/useAlarms';
import { useUnreflectedActions } from '../queue/useQueue';

/** Offline, only the part that an alarm carries may be known. */
export type LocatedEquipment = LocalEquipment<EquipmentReference & Partial<EquipmentDetail>>;

export interface FaultLocation {
  building: QueryState<LocalBuilding>;
  plan: LocalFloorPlan | undefined;
  /** The severity of the equipment's worst open alarm, or `info` without one. */
  tone: Tone;
  pin: PlanMarker | undefined;
  /** The open alarms of the floor's other equipment. */
  otherAlarms: ListState<LocalAlarm>;
  /** The markers of `otherAlarms`, with alarm ids. */
  dots: PlanMarker[];
}

/** Equipment that has an alarm in a cached list is located at once, and also offline. */
export function useLocatedEquipment(equipmentId: string): QueryState<LocatedEquipment> {
  const { queryClient } = useAccount();
  const query = usePositionedEquipment(equipmentId);
  if (query.data) return query;
  const cachedList = findCachedOpenAlarms(queryClient, ({ id }) => id === equipmentId);
  return { ...query, data: cachedList?.data[0]?.equipment };
}

/** Until the floor's own list has loaded, its alarms are taken from another cached list. */
function useFloorAlarms(buildingId: string, floor: number): ListState<LocalAlarm> {
  const { queryClient } = useAccount();
  const list = useAlarmList({ buildingId, floor, limit: FLOOR_PAGE_SIZE });
  const isOnFloor = (equipment: EquipmentReference): boolean =>
    equipment.buildingId === buildingId && equipment.floor === floor;
  const cachedList = list.data ? undefined : findCachedOpenAlarms(queryClient, isOnFloor);
  const actions = useUnreflectedActions(cachedList?.dataUpdatedAt ?? 0);
  if (!cachedList) return list;
  return { ...list, data: applyAlarmActions(cachedList.data, actions) };
}

export function useFaultLocation(equipment: EquipmentReference): FaultLocation {
  const building = useBuildingPlans(equipment.buildingId);
  const alarms = useFloorAlarms(equipment.buildingId, equipment.floor);
  // Alarms are listed with the most severe first.
  const worstAlarm = alarms.data?.find(({ equipmentId }) => equipmentId === equipment.id);
  const otherAlarms = alarms.data?.filter(({ equipmentId }) => equipmentId !== equipment.id);
  const tone = worstAlarm?.severity ?? 'info';
  return {
    building,
    plan: building.data?.floorPlans[equipment.floor],
    tone,
    pin: createMarker(equipment, tone),
    otherAlarms: { ...alarms, data: otherAlarms },
    dots: listAlarmMarkers(otherAlarms ?? []),
  };
}
