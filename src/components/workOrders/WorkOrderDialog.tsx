import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompletionDialog } from './CompletionDialog';
import { useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import { useWorkOrderActions } from '../../hooks/workOrders/useWorkOrderActions';
import { i18n } from '../../i18n';
import { showErrorToast } from '../../stores/toastStore';
import type { WorkOrderDetail } from '../../types/api';
import { longTextRule, yup } from '../../utils/validation';
import { formatOrderName } from '../../utils/workOrderText';
import { FormDialog, NoteField } from '../forms';
import { AssigneePickerDialog } from '../pickers/AssigneePickerDialog';
import { Text } from '../ui';

const DIALOGS = {
  assign: AssignmentDialog,
  pause: PauseDialog,
  complete: CompletionDialog,
  cancel: CancellationDialog,
};

const pauseSchema = yup.object({
  reason: longTextRule.required(() => i18n.t('workOrders.pauseForm.reasonRequired')),
});
const cancellationSchema = yup.object({ reason: longTextRule });

export type DialogKind = keyof typeof DIALOGS;

export interface DialogTarget {
  kind: DialogKind;
  workOrderId: string;
}

export function WorkOrderDialog({
  kind,
  workOrderId,
  onClose,
}: DialogTarget & { onClose: () => void }): ReactNode {
  const workOrder = useWorkOrder(workOrderId).data;
  const Dialog = DIALOGS[kind];
  return workOrder && <Dialog workOrder={workOrder} onClose={onClose} />;
}

interface DialogProps {
  workOrder: WorkOrderDetail;
  onClose: () => void;
}

function AssignmentDialog({ workOrder, onClose }: DialogProps): ReactNode {
  const { assignOrder } = useWorkOrderActions(workOrder);
  return (
    <AssigneePickerDialog
      projectId={workOrder.projectId}
      selectedUserId={workOrder.assigneeId}
      onSelect={(assignee) => void assignOrder(assignee).catch(showErrorToast)}
      onUnassign={
        workOrder.assignee ? () => void assignOrder(null).catch(showErrorToast) : undefined
      }
      onClose={onClose}
    />
  );
}

function PauseDialog({ workOrder, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { pauseWork } = useWorkOrderActions(workOrder);
  return (
    <FormDialog
      title={t('workOrders.actions.pause')}
      submitLabel={t('workOrders.buttons.pause')}
      initialValues={{ reason: '' }}
      schema={pauseSchema}
      onSubmit={({ reason }) => pauseWork(reason)}
      onClose={onClose}
    >
      <NoteField
        name="reason"
        label={t('workOrders.pauseForm.reason')}
        presets={Object.values(t('workOrders.pauseForm.presets', { returnObjects: true }))}
      />
    </FormDialog>
  );
}

function CancellationDialog({ workOrder, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { cancelOrder } = useWorkOrderActions(workOrder);
  return (
    <FormDialog
      title={t('workOrders.actions.cancel')}
      submitLabel={t('workOrders.buttons.cancel')}
      isDestructive
      initialValues={{ reason: '' }}
      schema={cancellationSchema}
      onSubmit={({ reason }) => cancelOrder(reason)}
      onClose={onClose}
    >
      <Text>{t('workOrders.cancelForm.message', { title: formatOrderName(workOrder) })}</Text>
      <NoteField name="reason" label={t('workOrders.cancelForm.reason')} isOptional />
    </FormDialog>
  );
}
