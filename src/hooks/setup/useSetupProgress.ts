import { useGateways } from './useGateways';
import { useOldestPoints } from './usePoints';
import { useEquipmentList } from '../equipment/useEquipment';
import { useBuildings } from '../projects/useProjects';

export const SETUP_STEPS = ['building', 'equipment', 'points', 'gateway', 'data'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupProgress {
  completedSteps: SetupStep[];
  nextStep: SetupStep;
  /** Monitored equipment, to which the first point is added. */
  equipmentId: string | undefined;
  /** The newest gateway whose key is valid. */
  gatewayId: string | undefined;
}

/** Returns undefined while it loads, and for a project that has received data. */
export function useSetupProgress(projectId: string): SetupProgress | undefined {
  const buildings = useBuildings(projectId).data;
  const equipment = useEquipmentList(projectId, '').data;
  const points = useOldestPoints(projectId).data;
  const gateways = useGateways(projectId).data;
  if (!buildings || !equipment || !points || !gateways) return undefined;
  if (equipment.some(({ lastSeenAt }) => lastSeenAt) || points.some(({ lastAt }) => lastAt))
    return undefined;

  const equipmentId = equipment.find(({ isMonitored }) => isMonitored)?.id;
  const gatewayId = gateways.findLast(({ revokedAt }) => revokedAt === null)?.id;
  const isCompleted: Record<SetupStep, boolean> = {
    building: buildings.length > 0,
    equipment: equipmentId !== undefined,
    points: points.length > 0,
    gateway: gatewayId !== undefined,
    data: false,
  };
  return {
    completedSteps: SETUP_STEPS.filter((step) => isCompleted[step]),
    nextStep: SETUP_STEPS.find((step) => !isCompleted[step]) ?? 'data',
    equipmentId,
    gatewayId,
  };
}
