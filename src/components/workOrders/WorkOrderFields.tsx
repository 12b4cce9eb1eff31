import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkOrderPriority } from '../../types/api';
import { MAX_TITLE_LENGTH } from '../../utils/workOrderForm';
import { DateField, NoteField, SelectField, TextField, useFormField } from '../forms';

export function DescriptionFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('workOrders.form.title')}
        placeholder={t('workOrders.form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <NoteField
        name="description"
        label={t('workOrders.form.description')}
        placeholder={t('workOrders.form.descriptionPlaceholder')}
        isOptional
      />
    </>
  );
}

export function PriorityField(): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      name="priority"
      label={t('workOrders.form.priority')}
      options={Object.values(WorkOrderPriority).map((value) => ({
        value,
        label: t(`workOrders.priority.${value}`),
      }))}
    />
  );
}

export function SchedulingFields({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const hasDueDate = useFormField<string>('dueDate').value !== '';
  return (
    <>
      <PriorityField />
      <DateField
        name="dueDate"
        label={t('workOrders.form.dueDate')}
        timeZone={timeZone}
        isOptional
      />
      {hasDueDate && (
        <DateField
          name="dueTime"
          mode="time"
          label={t('workOrders.form.dueTime')}
          timeZone={timeZone}
          isOptional
        />
      )}
    </>
  );
}
