import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionFields, SchedulingFields } from './WorkOrderFields';
import { useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import { useWorkOrderActions } from '../../hooks/workOrders/useWorkOrderActions';
import type { WorkOrderRead } from '../../types/api';
import {
  convertToEditableFields,
  convertToFormValues,
  editableFieldsSchema,
} from '../../utils/workOrderForm';
import { EquipmentSummary } from '../equipment/EquipmentSummary';
import { FormLoader, FormScreen, FormSection } from '../forms';

interface Props {
  workOrderId: string;
  onSaved: () => void;
}

export function WorkOrderEditForm({ workOrderId, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useWorkOrder(workOrderId);
  return (
    <FormLoader title={t('workOrders.actions.update')} query={query}>
      {(workOrder) => <LoadedForm workOrder={workOrder} onSaved={onSaved} />}
    </FormLoader>
  );
}

function LoadedForm({
  workOrder,
  onSaved,
}: {
  workOrder: WorkOrderRead;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { updateOrder } = useWorkOrderActions(workOrder);
  // A refetch must not advance the version, or this edit would overwrite someone else's.
  const [original] = useState(workOrder);
  const { timeZone } = original;

  return (
    <FormScreen
      title={t('workOrders.actions.update')}
      subtitle={workOrder.number}
      submitLabel={t('common.save')}
      initialValues={convertToFormValues(original, timeZone)}
      schema={editableFieldsSchema}
      onSubmit={async (values) => {
        await updateOrder(convertToEditableFields(values, timeZone), original.version);
        onSaved();
      }}
    >
      <FormSection>
        <EquipmentSummary equipment={workOrder.equipment} />
        <DescriptionFields />
      </FormSection>
      <FormSection>
        <SchedulingFields timeZone={timeZone} />
      </FormSection>
    </FormScreen>
  );
}
