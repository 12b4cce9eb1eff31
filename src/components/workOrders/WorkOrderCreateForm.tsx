import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionFields, SchedulingFields } from './WorkOrderFields';
import { AssigneeField, EquipmentField, type ProjectEquipment } from './WorkOrderPickerFields';
import { useFilteredProject, useProjects, useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import { useCreateWorkOrder } from '../../hooks/workOrders/useWorkOrderActions';
import type { StaffReference, WorkOrderRead } from '../../types/api';
import type { WorkOrderFormParams } from '../../types/workOrderForm';
import { yup } from '../../utils/validation';
import {
  convertToEditableFields,
  convertToFormValues,
  editableFieldsSchema,
} from '../../utils/workOrderForm';
import { EquipmentSummary } from '../equipment/EquipmentSummary';
import { FormScreen, FormSection } from '../forms';
import { PhotoGrid } from '../photos/PhotoGrid';

const schema = editableFieldsSchema.shape({
  equipment: yup.mixed<ProjectEquipment>().required(),
  assignee: yup.mixed<StaffReference>().nullable().defined(),
});

interface Props {
  params: WorkOrderFormParams;
  onCreated: (workOrderId: string) => void;
}

export function WorkOrderCreateForm({ params, onCreated }: Props): ReactNode {
  const { t } = useTranslation();
  const { canManage, userId, name } = useProfile();
  const createWorkOrder = useCreateWorkOrder();
  const projects = useProjects().data;
  const filteredProjectId = useFilteredProject()?.id;
  const { projectId = filteredProjectId, flaggedAnswer } = params;
  const defaultTimeZone = useTimeZone(projectId);
  const fixedEquipment = params.equipment && projectId ? { ...params.equipment, projectId } : null;
  const photos = flaggedAnswer?.photos ?? [];

  function describeProject(id = projectId): Pick<WorkOrderRead, 'projectName' | 'timeZone'> {
    const project = projects?.find((candidate) => candidate.id === id);
    return { projectName: project?.name ?? '', timeZone: project?.timeZone ?? defaultTimeZone };
  }

  async function submitOrder({
    equipment,
    assignee,
    ...values
  }: yup.InferType<typeof schema>): Promise<void> {
    const project = describeProject(equipment.projectId);
    const fields = { ...convertToEditableFields(values, project.timeZone), ...flaggedAnswer };
    const display = {
      ...project,
      projectId: equipment.projectId,
      equipment,
      assignee,
      alarm: null,
    };
    onCreated(await createWorkOrder(fields, display));
  }

  return (
    <FormScreen
      title={t('workOrders.form.newTitle')}
      subtitle={describeProject().projectName}
      submitLabel={t('workOrders.actions.create')}
      initialValues={{
        ...convertToFormValues(params, defaultTimeZone),
        equipment: fixedEquipment,
        // A technician on a round reports a fault, and is not about to repair it.
        assignee: canManage || flaggedAnswer ? null : { userId, name },
      }}
      schema={schema}
      onSubmit={submitOrder}
    >
      {(form) => (
        <>
          <FormSection>
            {fixedEquipment ? (
              <EquipmentSummary equipment={fixedEquipment} />
            ) : (
              <EquipmentField
                projectId={projectId}
                onChangeProject={
                  canManage ? () => void form.setFieldValue('assignee', null) : undefined
                }
              />
            )}
            <DescriptionFields />
            {photos.length > 0 && <PhotoGrid imageIds={photos} />}
          </FormSection>
          <FormSection>
            <SchedulingFields
              timeZone={describeProject(form.values.equipment?.projectId).timeZone}
            />
            <AssigneeField projectId={form.values.equipment?.projectId ?? projectId} />
          </FormSection>
        </>
      )}
    </FormScreen>
  );
}
