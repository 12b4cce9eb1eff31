import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms';
import { PointForm } from '../../components/setup/PointForm';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { usePointSnapshot } from '../../hooks/setup/useSnapshots';
import type { RouteProps } from '../../navigation/types';
import type { EquipmentRead } from '../../types/api';

export function PointFormScreen({ route }: RouteProps<'PointForm'>): ReactNode {
  const { equipmentId, pointId, pointKey, energyType } = route.params;
  const { t } = useTranslation();
  const query = useEquipment(equipmentId);
  return (
    <FormLoader title={t(pointId ? 'setup.point.edit' : 'equipment.addPoint')} query={query}>
      {(equipment) =>
        pointId ? (
          <EditPoint equipment={equipment} pointId={pointId} />
        ) : (
          <PointForm equipment={equipment} pointKey={pointKey} energyType={energyType} />
        )
      }
    </FormLoader>
  );
}

function EditPoint({
  equipment,
  pointId,
}: {
  equipment: EquipmentRead;
  pointId: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = usePointSnapshot(pointId);
  return (
    <FormLoader title={t('setup.point.edit')} query={query}>
      {(point) => <PointForm equipment={equipment} point={point} />}
    </FormLoader>
  );
}
