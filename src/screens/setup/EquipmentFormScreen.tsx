import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms';
import { EquipmentForm } from '../../components/setup/EquipmentForm';
import { UnsentChangesCard } from '../../components/setup/UnsentChangesCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { EmptyState, IconTile, ListCard, ListRow, QueryView } from '../../components/ui';
import { useBuildings, useProjects } from '../../hooks/projects/useProjects';
import { useEquipmentSnapshot } from '../../hooks/setup/useSnapshots';
import type { RouteProps } from '../../navigation/types';

export function EquipmentFormScreen({ route }: RouteProps<'EquipmentForm'>): ReactNode {
  const { equipmentId, code } = route.params;
  const [projectId, setProjectId] = useState(route.params.projectId);
  if (equipmentId) return <EditEquipment equipmentId={equipmentId} />;
  if (projectId) return <NewEquipment projectId={projectId} code={code} />;
  return <ProjectChoice onSelect={setProjectId} />;
}

function EditEquipment({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const equipmentQuery = useEquipmentSnapshot(equipmentId);
  const buildingsQuery = useBuildings(equipmentQuery.data?.projectId);
  const title = t('setup.equipment.edit');
  return (
    <FormLoader title={title} query={equipmentQuery}>
      {(equipment) => (
        <FormLoader title={title} query={buildingsQuery}>
          {(buildings) => (
            <EquipmentForm
              projectId={equipment.projectId}
              buildings={buildings}
              equipment={equipment}
            />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
}

function NewEquipment({ projectId, code }: { projectId: string; code?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBuildings(projectId);
  const title = t('equipment.addEquipment');

  if (query.data?.length === 0) {
    return (
      <Screen title={title}>
        <ScreenScroll layout="form">
          <UnsentChangesCard />
          <EmptyState
            icon="business"
            title={t('setup.equipment.needsBuilding')}
            message={t('setup.guide.building.message')}
            action={{
              icon: 'add',
              label: t('setup.building.add'),
              onPress: () => navigation.navigate('BuildingForm', { projectId }),
            }}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <FormLoader title={title} query={query}>
      {(buildings) => <EquipmentForm projectId={projectId} buildings={buildings} code={code} />}
    </FormLoader>
  );
}

function ProjectChoice({ onSelect }: { onSelect: (projectId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const query = useProjects();
  return (
    <Screen title={t('equipment.addEquipment')}>
      <ScreenScroll layout="form">
        <QueryView query={query}>
          {(projects) => (
            <ListCard
              title={t('setup.equipment.chooseProject')}
              emptyText={t('portfolio.noProjectsTitle')}
            >
              {projects.map(({ id, name, city }) => (
                <ListRow
                  key={id}
                  leading={<IconTile icon="business" />}
                  title={name}
                  subtitle={city}
                  onPress={() => onSelect(id)}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
