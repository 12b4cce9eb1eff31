import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms';
import { BuildingForm } from '../../components/setup/BuildingForm';
import { useBuildingSnapshot } from '../../hooks/setup/useSnapshots';
import type { RouteProps } from '../../navigation/types';

export function BuildingFormScreen({ route }: RouteProps<'BuildingForm'>): ReactNode {
  const { projectId, buildingId } = route.params;
  return buildingId ? (
    <EditBuilding buildingId={buildingId} />
  ) : (
    <BuildingForm projectId={projectId} />
  );
}

function EditBuilding({ buildingId }: { buildingId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBuildingSnapshot(buildingId);
  return (
    <FormLoader title={t('setup.building.edit')} query={query}>
      {(building) => <BuildingForm projectId={building.projectId} building={building} />}
    </FormLoader>
  );
}
