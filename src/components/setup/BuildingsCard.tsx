import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuildings } from '../../hooks/projects/useProjects';
import type { BuildingRead } from '../../types/api';
import { formatFloor, joinDetails } from '../../utils/text';
import { IconTile, QueryListCard } from '../ui';
import { SplitRow } from './SplitRow';

function formatFloorRange({ floors, basementFloorCount }: BuildingRead): string {
  const lowestFloor = basementFloorCount > 0 ? -basementFloorCount : 1;
  return [...new Set([lowestFloor, floors])].map(formatFloor).join('–');
}

export function BuildingsCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBuildings(projectId);

  function renderBuilding(building: BuildingRead): ReactNode {
    const { id: buildingId, name, floorPlans } = building;
    const planCount = Object.keys(floorPlans).length;
    return (
      <SplitRow
        key={buildingId}
        leading={<IconTile icon="business" />}
        title={name}
        subtitle={joinDetails(
          formatFloorRange(building),
          planCount > 0 && t('setup.building.planCount', { count: planCount }),
        )}
        onPress={() => navigation.navigate('BuildingForm', { projectId, buildingId })}
        action={{
          icon: 'map-outline',
          label: t('setup.building.floorPlans'),
          onPress: () => navigation.navigate('FloorPlans', { buildingId }),
        }}
      />
    );
  }

  return (
    <QueryListCard
      title={t('setup.building.listTitle')}
      action={{
        icon: 'add',
        label: t('setup.building.add'),
        onPress: () => navigation.navigate('BuildingForm', { projectId }),
      }}
      emptyText={t('portfolio.dashboard.noBuildings')}
      query={query}
    >
      {query.data?.map(renderBuilding)}
    </QueryListCard>
  );
}
