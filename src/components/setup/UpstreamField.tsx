import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EquipmentReference } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { PickerField, useFormField } from '../forms';
import { EquipmentPickerDialog } from '../pickers/EquipmentPickerDialog';

const FIELD_NAME = 'upstreamEquipmentId';

interface Props {
  projectId: string;
  initialUpstream: EquipmentReference | null;
}

export function UpstreamField({ projectId, initialUpstream }: Props): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormField<string | null>(FIELD_NAME);
  const [upstream, setUpstream] = useState(initialUpstream);

  function selectUpstream(equipment: EquipmentReference | null): void {
    setUpstream(equipment);
    setValue(equipment?.id ?? null);
  }

  return (
    <PickerField
      name={FIELD_NAME}
      label={t('setup.equipment.upstream')}
      hint={t('setup.equipment.upstreamHint')}
      isOptional
      icon="git-merge-outline"
      valueText={upstream ? joinDetails(upstream.name, upstream.code) : undefined}
      renderDialog={(onClose) => (
        <EquipmentPickerDialog projectId={projectId} onSelect={selectUpstream} onClose={onClose} />
      )}
      onClear={() => selectUpstream(null)}
    />
  );
}
