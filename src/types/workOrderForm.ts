/** What the work order form starts from. With nothing, it creates an order by hand. */
export interface WorkOrderFormParams {
  /** Edits this order instead of creating one. */
  workOrderId?: string;
  projectId?: string;
  equipmentId?: string;
  title?: string;
  description?: string;
}
