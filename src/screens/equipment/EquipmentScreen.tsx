import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EquipmentFilterBar } from '../../components/equipment/EquipmentFilterBar';
import { EquipmentPanel } from '../../components/equipment/EquipmentPanel';
import { EquipmentRow } from '../../components/equipment/EquipmentRow';
import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { EquipmentScanButton } from '../../components/scan/EquipmentScanButton';
import { HeaderButton, ListDetailLayout, Screen } from '../../components/shell';
import { PagedList, SearchField } from '../../components/ui';
import { useListSelection } from '../../hooks/common/useListSelection';
import { useEquipmentList } from '../../hooks/equipment/useEquipment';
import { useEquipmentFilters } from '../../hooks/equipment/useEquipmentFilters';
import {
  useFilteredProject,
  useProjectNameLookup,
  useProjects,
} from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { RouteProps } from '../../navigation/types';
import { sumBy } from '../../utils/numbers';

export function EquipmentScreen({ navigation, route }: RouteProps<'Equipment'>): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects().data ?? [];
  const project = useFilteredProject();
  const canAdd = useProfile().isAdmin && projects.length > 0;
  const getProjectName = useProjectNameLookup();
  const { search, filters, setSearch, setFilters, clearFilters } = useEquipmentFilters(
    route.params,
  );
  const list = useEquipmentList(project?.id, search, filters);
  const { selectedId, selectItem } = useListSelection(
    list.data?.map(({ id }) => id),
    (equipmentId) => navigation.navigate('EquipmentDetail', { equipmentId }),
  );

  const totalCount = sumBy(project ? [project] : projects, ({ equipmentCount }) => equipmentCount);
  const addEquipment = (): void => navigation.navigate('EquipmentForm', { projectId: project?.id });

  return (
    <Screen
      title={t('common.destinations.Equipment')}
      subtitle={t('equipment.itemCount', { count: totalCount })}
      toolbar={projects.length > 1 && <ProjectFilter />}
      actions={
        canAdd && (
          <HeaderButton
            variant="primary"
            icon="add"
            label={t('common.add')}
            onPress={addEquipment}
          />
        )
      }
    >
      <ListDetailLayout
        detail={
          selectedId && <EquipmentPanel key={selectedId} equipmentId={selectedId} layout="pane" />
        }
      >
        <SearchField
          label={t('equipment.search')}
          value={search}
          onChange={setSearch}
          accessory={<EquipmentScanButton variant="link" />}
        />
        <EquipmentFilterBar projectId={project?.id} filters={filters} onChange={setFilters} />
        <PagedList
          list={list}
          getKey={({ id }) => id}
          renderItem={(equipment) => (
            <EquipmentRow
              equipment={equipment}
              projectName={getProjectName(equipment.projectId)}
              isSelected={equipment.id === selectedId}
              onPress={() => selectItem(equipment.id)}
            />
          )}
          empty={{
            icon: 'hardware-chip',
            title: t('equipment.emptyTitle'),
            message: t(canAdd ? 'equipment.emptyAdminMessage' : 'equipment.emptyMessage'),
            action: canAdd
              ? { icon: 'add', label: t('equipment.addEquipment'), onPress: addEquipment }
              : undefined,
          }}
          onClearFilters={clearFilters}
        />
      </ListDetailLayout>
    </Screen>
  );
}
