import type {
  StaffReference,
  WorkOrderAssignment,
  WorkOrderCompletion,
  WorkOrderCreate,
  WorkOrderDetail,
} from '../../../types/api';
import type { CountReductions } from '../../../utils/alarmActions';
import * as api from '../../api';
import { defineAction, type ActionDefinition } from '../actionDefinition';

interface CreationPayload {
  body: WorkOrderCreate & { id: string };
  /** What the order shows while it is queued. It is not sent. */
  display: Pick<
    WorkOrderDetail,
    'projectId' | 'projectName' | 'timeZone' | 'equipment' | 'assignee' | 'alarm'
  >;
}

interface AssignmentPayload {
  path: { id: string };
  body: WorkOrderAssignment;
  /** What the order shows while the assignment is queued. It is not sent. */
  display: { assignee: StaffReference | null };
}

interface CompletionPayload {
  path: { id: string };
  body: WorkOrderCompletion;
  /** The alarm that `body.resolveAlarm` resolves. It is not sent. */
  display?: { alarmId: string | null };
  countReductions: CountReductions;
}

const createWorkOrder: ActionDefinition<CreationPayload, WorkOrderDetail> = {
  labelKey: 'workOrders.actions.create',
  send: async ({ body }, request) => (await api.createWorkOrder({ ...request, body })).data,
};

const assignWorkOrder: ActionDefinition<AssignmentPayload, WorkOrderDetail> = {
  labelKey: 'workOrders.actions.assign',
  send: async ({ path, body }, request) =>
    (await api.assignWorkOrder({ ...request, path, body })).data,
};

const completeWorkOrder: ActionDefinition<CompletionPayload, WorkOrderDetail> = {
  labelKey: 'workOrders.actions.complete',
  send: async ({ path, body }, request) =>
    (await api.completeWorkOrder({ ...request, path, body })).data,
};

export const workOrderActions = {
  createWorkOrder,
  assignWorkOrder,
  completeWorkOrder,
  updateWorkOrder: defineAction(api.updateWorkOrder, 'workOrders.actions.update'),
  startWorkOrder: defineAction(api.startWorkOrder, 'workOrders.actions.start'),
  pauseWorkOrder: defineAction(api.pauseWorkOrder, 'workOrders.actions.pause'),
  cancelWorkOrder: defineAction(api.cancelWorkOrder, 'workOrders.actions.cancel'),
  addWorkOrderPhotos: defineAction(api.addWorkOrderPhotos, 'workOrders.actions.addPhoto'),
  removeWorkOrderPhoto: defineAction(api.removeWorkOrderPhoto, 'workOrders.actions.removePhoto'),
};
