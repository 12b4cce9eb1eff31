import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEquipmentList } from '../../hooks/equipment/useEquipment';
import { useIsOffline } from '../../stores/connectionStore';
import type { EquipmentRead } from '../../types/api';
import { matchesSearch } from '../../utils/text';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { Button, Dialog, PagedList, SearchField } from '../ui';

interface Props {
  projectId: string | undefined;
  /** Makes it a multiple choice, in which `onSelect` toggles an item and the dialog stays open. */
  checkedIds?: readonly string[];
  onSelect: (equipment: EquipmentRead) => void;
  onClose: () => void;
}

export function EquipmentPickerDialog({
  projectId,
  checkedIds,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [search, setSearch] = useState('');
  // Offline, the cached pages are searched on the device.
  const list = useEquipmentList(projectId, isOffline ? '' : search);
  const data = isOffline
    ? list.data?.filter(({ name, code, room }) => matchesSearch(search, name, code, room))
    : list.data;

  function selectEquipment(equipment: EquipmentRead): void {
    onSelect(equipment);
    if (!checkedIds) onClose();
  }

  return (
    <Dialog
      title={t('common.pickers.equipment')}
      hasList
      onClose={onClose}
      footer={checkedIds && <Button label={t('common.done')} onPress={onClose} grow />}
    >
      <SearchField label={t('equipment.search')} value={search} onChange={setSearch} />
      <PagedList
        list={{ ...list, data }}
        getKey={({ id }) => id}
        renderItem={(equipment) => (
          <EquipmentRow
            equipment={equipment}
            trailing={false}
            isChecked={checkedIds?.includes(equipment.id)}
            onPress={() => selectEquipment(equipment)}
          />
        )}
        empty={{
          icon: 'hardware-chip',
          title: t('equipment.emptyTitle'),
          message: t('equipment.emptyMessage'),
        }}
        onClearFilters={search ? () => setSearch('') : undefined}
      />
    </Dialog>
  );
}
