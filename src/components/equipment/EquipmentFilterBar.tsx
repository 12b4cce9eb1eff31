import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EquipmentFilters } from '../../hooks/equipment/useEquipment';
import { useBuildings } from '../../hooks/projects/useProjects';
import { EquipmentStatus } from '../../types/api';
import { listFloors } from '../../utils/buildings';
import { listSystemOptions } from '../../utils/equipment';
import { formatFloor } from '../../utils/text';
import { FilterBar, FilterSelect } from '../ui';

interface Props {
  projectId: string | undefined;
  filters: EquipmentFilters;
  onChange: (filters: EquipmentFilters) => void;
}

export function EquipmentFilterBar({ projectId, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const buildings = useBuildings(projectId).data ?? [];
  const floors = [...new Set(buildings.flatMap(listFloors))].sort(
    (first, second) => first - second,
  );

  return (
    <FilterBar>
      <FilterSelect
        label={t('equipment.filters.system')}
        allLabel={t('equipment.filters.allSystems')}
        options={listSystemOptions()}
        value={filters.systemType}
        onChange={(systemType) => onChange({ ...filters, systemType })}
      />
      {projectId !== undefined && (buildings.length > 1 || filters.buildingId !== undefined) && (
        <FilterSelect
          label={t('equipment.filters.building')}
          allLabel={t('equipment.filters.allBuildings')}
          options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.buildingId}
          onChange={(buildingId) => onChange({ ...filters, buildingId })}
        />
      )}
      <FilterSelect
        label={t('equipment.filters.floor')}
        allLabel={t('equipment.filters.allFloors')}
        options={floors.map((value) => ({ value, label: formatFloor(value) }))}
        value={filters.floor}
        onChange={(floor) => onChange({ ...filters, floor })}
      />
      <FilterSelect
        label={t('equipment.filters.status')}
        allLabel={t('equipment.filters.allStatuses')}
        options={Object.values(EquipmentStatus).map((value) => ({
          value,
          label: t(`equipment.status.${value}`),
        }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
    </FilterBar>
  );
}
