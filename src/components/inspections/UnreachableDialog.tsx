import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { longTextRule, yup } from '../../utils/validation';
import { FormDialog, NoteField } from '../forms';

const schema = yup.object({ reason: longTextRule.required() });

interface Props {
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function UnreachableDialog({ onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('inspections.unreachable.title')}
      submitLabel={t('inspections.unreachable.confirm')}
      initialValues={{ reason: '' }}
      schema={schema}
      onSubmit={({ reason }) => onSubmit(reason)}
      onClose={onClose}
    >
      <NoteField
        name="reason"
        label={t('inspections.unreachable.reason')}
        hint={t('inspections.unreachable.hint')}
        presets={Object.values(t('inspections.unreachable.presets', { returnObjects: true }))}
      />
    </FormDialog>
  );
}
