import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderedListField } from './OrderedListField';
import { StopMarker } from './StopMarker';
import type { EquipmentReference } from '../../types/api';
import { formatLocation } from '../../utils/text';
import { useFormField } from '../forms';
import { EquipmentPickerDialog } from '../pickers/EquipmentPickerDialog';

/** `projectId` is empty until the form has a project. */
export function RouteField({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { value: route, setValue } = useFormField<EquipmentReference[]>('equipment');
  const [isPicking, setIsPicking] = useState(false);
  const routeIds = route.map(({ id }) => id);

  function toggleStop(equipment: EquipmentReference): void {
    setValue(
      routeIds.includes(equipment.id)
        ? route.filter(({ id }) => id !== equipment.id)
        : [...route, equipment],
    );
  }

  return (
    <>
      <OrderedListField<EquipmentReference>
        name="equipment"
        title={t('inspections.route')}
        emptyText={t(
          projectId ? 'inspections.templates.routeEmpty' : 'inspections.templates.projectFirst',
        )}
        addAction={{
          label: t('inspections.templates.addEquipment'),
          isDisabled: !projectId,
          onPress: () => setIsPicking(true),
        }}
        getRow={(equipment, index) => ({
          leading: <StopMarker index={index} />,
          title: equipment.name,
          subtitle: formatLocation(equipment),
        })}
      />
      {isPicking && (
        <EquipmentPickerDialog
          projectId={projectId}
          checkedIds={routeIds}
          onSelect={toggleStop}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
