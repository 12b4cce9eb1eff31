import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentReference, StaffReference } from '../../types/api';
import { formatLocation } from '../../utils/text';
import { PickerField, useFormField } from '../forms';
import { AssigneePickerDialog } from '../pickers/AssigneePickerDialog';
import { EquipmentPickerDialog } from '../pickers/EquipmentPickerDialog';
import { SwitchRow } from '../ui';

export type ProjectEquipment = EquipmentReference & { projectId: string };

interface EquipmentFieldProps {
  projectId: string | undefined;
  /** Called when the chosen equipment is in another project than the previous one. */
  onChangeProject?: () => void;
}

export function EquipmentField({ projectId, onChangeProject }: EquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<ProjectEquipment | null>('equipment');

  function selectEquipment(equipment: ProjectEquipment): void {
    if (value && value.projectId !== equipment.projectId) onChangeProject?.();
    setValue(equipment);
  }

  return (
    <PickerField
      name="equipment"
      label={t('workOrders.form.equipment')}
      hint={value ? formatLocation(value) : undefined}
      icon="hardware-chip-outline"
      valueText={value?.name}
      renderDialog={(onClose) => (
        <EquipmentPickerDialog projectId={projectId} onSelect={selectEquipment} onClose={onClose} />
      )}
    />
  );
}

/** A manager chooses among the people of `projectId`. A technician can only take the order. */
export function AssigneeField({ projectId }: { projectId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { canManage, userId, name } = useProfile();
  const { value, setValue } = useFormField<StaffReference | null>('assignee');

  if (!canManage) {
    return (
      <SwitchRow
        label={t('workOrders.form.assignToMe')}
        hint={t('workOrders.form.assignToMeHint')}
        value={value !== null}
        onChange={(isAssigned) => setValue(isAssigned ? { userId, name } : null)}
      />
    );
  }
  if (projectId === undefined) return null;
  return (
    <PickerField
      name="assignee"
      label={t('workOrders.assignee')}
      isOptional
      icon="person-outline"
      valueText={value?.name}
      renderDialog={(onClose) => (
        <AssigneePickerDialog
          projectId={projectId}
          selectedUserId={value?.userId}
          onSelect={setValue}
          onUnassign={value ? () => setValue(null) : undefined}
          onClose={onClose}
        />
      )}
    />
  );
}
