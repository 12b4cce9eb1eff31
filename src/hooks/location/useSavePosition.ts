import type { EquipmentRead } from '../../types/api';
import type { PlanPosition } from '../../utils/floorPlanGeometry';
import { useWrites } from '../queue/useQueue';

type SavePosition = (
  equipment: Pick<EquipmentRead, 'id' | 'name' | 'version'>,
  position: PlanPosition | undefined,
  successMessage?: string,
) => Promise<void>;

/** Returns a function that saves a position, or removes it if `position` is undefined. */
export function useSavePosition(): SavePosition {
  const { submitAction } = useWrites();
  return async ({ id, name, version }, position, successMessage) => {
    const body = { version, planX: position?.x ?? null, planY: position?.y ?? null };
    await submitAction(
      { kind: 'setPlanPosition', payload: { path: { id }, body }, subject: name, recordIds: [id] },
      successMessage,
    );
  };
}
