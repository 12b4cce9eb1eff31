import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type {
  AlarmReference,
  StaffReference,
  WorkOrderCreate,
  WorkOrderRead,
} from '../../types/api';
import type { ActionPayload } from '../../types/queue';
import { computeCountReductions } from '../../utils/alarmActions';
import { getServerInstant } from '../../utils/serverClock';
import type { EditableFields } from '../../utils/workOrderForm';
import { formatOrderName } from '../../utils/workOrderText';
import { useWrites } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

type CreateWorkOrder = (
  fields: Omit<WorkOrderCreate, 'id' | 'equipmentId' | 'assigneeId' | 'alarmId'>,
  display: ActionPayload<'createWorkOrder'>['display'],
) => Promise<string>;

interface WorkOrderActions {
  /** `version` is that of the order when the edit began. */
  updateOrder: (fields: EditableFields, version: number) => Promise<unknown>;
  assignOrder: (assignee: StaffReference | null) => Promise<unknown>;
  claimOrder: () => Promise<unknown>;
  startWork: () => Promise<unknown>;
  pauseWork: (reason: string) => Promise<unknown>;
  completeWork: (
    completion: { note: string; resolveAlarm: boolean },
    alarm: AlarmReference | null,
  ) => Promise<unknown>;
  cancelOrder: (reason: string) => Promise<unknown>;
  addPhoto: (imageId: string) => Promise<unknown>;
  removePhoto: (imageId: string) => Promise<unknown>;
}

function addPerformedAt<Body>(body: Body): Body & { performedAt: string } {
  return { ...body, performedAt: getServerInstant() };
}

/** Returns a function that creates an order and resolves to an id for `useWorkOrder`. */
export function useCreateWorkOrder(): CreateWorkOrder {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return async (fields, display) => {
    const id = randomUUID();
    const body = addPerformedAt({
      ...fields,
      id,
      equipmentId: display.equipment.id,
      assigneeId: display.assignee?.userId,
      alarmId: display.alarm?.id,
    });
    await submitAction(
      {
        kind: 'createWorkOrder',
        payload: { body, display },
        subject: fields.title,
        recordIds: [id],
        imageIds: fields.photos,
      },
      t('workOrders.toasts.created'),
    );
    return id;
  };
}

export function useWorkOrderActions(order: WorkOrderRead): WorkOrderActions {
  const { t } = useTranslation();
  const { userId, name } = useProfile();
  const { enqueueAction, submitAction } = useWrites();
  const path = { id: order.id };
  const target = { subject: formatOrderName(order), recordIds: [order.id] };

  function submitAssignment(assignee: StaffReference | null, message: string): Promise<unknown> {
    const body = addPerformedAt({ assigneeId: assignee?.userId ?? null });
    const payload = { path, body, display: { assignee } };
    return submitAction({ ...target, kind: 'assignWorkOrder', payload }, message);
  }

  return {
    updateOrder: (fields, version) =>
      submitAction(
        { ...target, kind: 'updateWorkOrder', payload: { path, body: { ...fields, version } } },
        t('common.saved'),
      ),
    assignOrder: (assignee) =>
      submitAssignment(
        assignee,
        assignee
          ? t('workOrders.timeline.assigned', { name: assignee.name })
          : t('workOrders.timeline.unassigned'),
      ),
    claimOrder: () => submitAssignment({ userId, name }, t('workOrders.toasts.claimed')),
    startWork: () =>
      enqueueAction({
        ...target,
        kind: 'startWorkOrder',
        payload: { path, body: addPerformedAt({}) },
      }),
    pauseWork: (reason) =>
      enqueueAction({
        ...target,
        kind: 'pauseWorkOrder',
        payload: { path, body: addPerformedAt({ reason }) },
      }),
    completeWork(completion, alarm) {
      const resolvedAlarms =
        completion.resolveAlarm && alarm ? [{ ...alarm, projectId: order.projectId }] : [];
      const payload = {
        path,
        body: addPerformedAt(completion),
        display: { alarmId: order.alarmId },
        countReductions: computeCountReductions(resolvedAlarms, 'resolved'),
      };
      return enqueueAction(
        { ...target, kind: 'completeWorkOrder', payload, imageIds: order.photos },
        t('workOrders.toasts.completed'),
      );
    },
    cancelOrder: (reason) =>
      submitAction(
        { ...target, kind: 'cancelWorkOrder', payload: { path, body: addPerformedAt({ reason }) } },
        t('workOrders.toasts.cancelled'),
      ),
    addPhoto: (imageId) =>
      enqueueAction({
        ...target,
        kind: 'addWorkOrderPhotos',
        payload: { path, body: { photos: [imageId] } },
        imageIds: [imageId],
      }),
    removePhoto: (imageId) =>
      enqueueAction({
        ...target,
        kind: 'removeWorkOrderPhoto',
        payload: { path: { ...path, imageId } },
        imageIds: [imageId],
      }),
  };
}
