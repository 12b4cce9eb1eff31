import type { EquipmentReference, WorkOrderCreate } from './api';

/** What the work order form starts from. With nothing, it creates an order by hand. */
export interface WorkOrderFormParams {
  /** Edits this order instead of creating one. */
  workOrderId?: string;
  projectId?: string;
  /** Passed whole, with `projectId`, so that the form works offline. */
  equipment?: EquipmentReference;
  title?: string;
  description?: string;
  /** The flagged answer of a round that the order is raised from, with that stop's photos. */
  flaggedAnswer?: Pick<WorkOrderCreate, 'roundId' | 'itemId' | 'answer' | 'photos'>;
}
