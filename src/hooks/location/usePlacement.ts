import { useState } from 'react';

import { useSavePosition } from './useSavePosition';
import { showErrorToast } from '../../stores/toastStore';
import type { EquipmentRead } from '../../types/api';
import type { PlanPosition } from '../../utils/floorPlanGeometry';
import { findNextUnplaced, getPlanPosition } from '../../utils/floorPlans';

interface PositionChange {
  equipmentId: string;
  previousPosition: PlanPosition | undefined;
}

export interface Placement {
  /** The equipment that the next tap on the plan places. */
  selectedEquipment: EquipmentRead | undefined;
  selectEquipment: (equipmentId: string | undefined) => void;
  placeEquipment: (position: PlanPosition) => void;
  /** Absent while there is nothing to undo. */
  undoChange?: () => Promise<void>;
}

/** Places a floor's equipment in sequence: each tap is saved, and selects the next unplaced item. */
export function usePlacement(equipment: readonly EquipmentRead[]): Placement {
  const savePosition = useSavePosition();
  const [selectedId, setSelectedId] = useState<string>();
  const [changes, setChanges] = useState<PositionChange[]>([]);
  const selectedEquipment = equipment.find(({ id }) => id === selectedId);
  const lastChange = changes.at(-1);

  function removeChange(change: PositionChange): void {
    setChanges((current) => current.filter((other) => other !== change));
  }

  function placeEquipment(position: PlanPosition): void {
    if (!selectedEquipment) return;
    const previousPosition = getPlanPosition(selectedEquipment);
    const change = { equipmentId: selectedEquipment.id, previousPosition };
    setChanges([...changes, change]);
    // The selection moves on before the server answers, so that a slow link delays no tap.
    if (!previousPosition) setSelectedId(findNextUnplaced(equipment, selectedId)?.id);
    savePosition(selectedEquipment, position).catch((error: unknown) => {
      removeChange(change);
      setSelectedId(undefined);
      showErrorToast(error);
    });
  }

  async function revertChange(change: PositionChange): Promise<void> {
    const changedEquipment = equipment.find(({ id }) => id === change.equipmentId);
    if (changedEquipment) await savePosition(changedEquipment, change.previousPosition);
    removeChange(change);
    setSelectedId(change.equipmentId);
  }

  return {
    selectedEquipment,
    selectEquipment: setSelectedId,
    placeEquipment,
    undoChange: lastChange && (() => revertChange(lastChange)),
  };
}
