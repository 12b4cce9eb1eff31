import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkOrderPhotos } from './WorkOrderPhotos';
import { useAlarm } from '../../hooks/alarms/useAlarms';
import {
  useCompletionDraft,
  useNoteAutosave,
  type CompletionDraft,
} from '../../hooks/workOrders/useCompletionDraft';
import { useWorkOrderActions } from '../../hooks/workOrders/useWorkOrderActions';
import { i18n } from '../../i18n';
import { showErrorToast } from '../../stores/toastStore';
import type { AlarmReference, WorkOrderDetail } from '../../types/api';
import { longTextRule, yup } from '../../utils/validation';
import { FormDialog, NoteField, SwitchField, useFormField } from '../forms';
import { Notice } from '../ui';

const schema = yup.object({
  note: longTextRule.required(() => i18n.t('workOrders.completeForm.noteRequired')),
  resolveAlarm: yup.boolean().required(),
});

interface Props {
  workOrder: WorkOrderDetail;
  onClose: () => void;
}

export function CompletionDialog({ workOrder, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { completeWork } = useWorkOrderActions(workOrder);
  const draft = useCompletionDraft(workOrder.id);

  function closeDialog(): void {
    draft.removeNote().catch(showErrorToast);
    onClose();
  }

  return (
    <FormDialog
      title={t('workOrders.actions.complete')}
      submitLabel={t('workOrders.buttons.complete')}
      initialValues={{ note: '', resolveAlarm: false }}
      schema={schema}
      onSubmit={(completion) => completeWork(completion, workOrder.alarm)}
      onClose={closeDialog}
    >
      <CompletionNoteField draft={draft} />
      <WorkOrderPhotos workOrder={workOrder} isField />
      {workOrder.alarmId !== null && (
        <ResolveAlarmField alarmId={workOrder.alarmId} cachedAlarm={workOrder.alarm} />
      )}
    </FormDialog>
  );
}

function CompletionNoteField({ draft }: { draft: CompletionDraft }): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>('note');
  useNoteAutosave(draft, value, setValue);
  return (
    <NoteField
      name="note"
      label={t('workOrders.completeForm.note')}
      placeholder={t('workOrders.completeForm.placeholder')}
    />
  );
}

interface ResolveAlarmFieldProps {
  alarmId: string;
  /** The order's copy, which alarm events do not refresh. */
  cachedAlarm: AlarmReference | null;
}

function ResolveAlarmField({ alarmId, cachedAlarm }: ResolveAlarmFieldProps): ReactNode {
  const { t } = useTranslation();
  const isResolving = useFormField<boolean>('resolveAlarm').value;
  const alarm = useAlarm(alarmId).data ?? cachedAlarm;
  if (alarm?.state === 'resolved') return null;

  return (
    <>
      <SwitchField
        name="resolveAlarm"
        label={t('workOrders.completeForm.resolveAlarm')}
        hint={t('workOrders.completeForm.resolveAlarmHint')}
      />
      {isResolving && !alarm?.recoveredAt && (
        <Notice tone="warning" message={t('alarms.resolveForm.mayBeFaulty')} />
      )}
    </>
  );
}
