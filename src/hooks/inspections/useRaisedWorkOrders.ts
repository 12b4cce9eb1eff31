import type { RoundDetail, WorkOrderReference } from '../../types/api';
import { useQueuedActions } from '../queue/useQueue';

export interface RaisedWorkOrder extends Pick<WorkOrderReference, 'id' | 'equipmentId' | 'itemId'> {
  /** Absent until the server has the order. */
  number?: string;
}

/** Returns the work orders that were raised from `round`, queued ones included. */
export function useRaisedWorkOrders(round: RoundDetail): RaisedWorkOrder[] {
  const queuedOrders = useQueuedActions().flatMap(({ kind, status, payload }) => {
    if (kind !== 'createWorkOrder' || status === 'failed') return [];
    const { id, roundId, equipmentId, itemId = null } = payload.body;
    const isListed = round.workOrders.some((workOrder) => workOrder.id === id);
    return id && roundId === round.id && !isListed ? { id, equipmentId, itemId } : [];
  });
  return [...round.workOrders, ...queuedOrders];
}
