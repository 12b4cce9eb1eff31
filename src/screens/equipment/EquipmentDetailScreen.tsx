import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EquipmentPanel } from '../../components/equipment/EquipmentPanel';
import { Screen } from '../../components/shell';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useProject } from '../../hooks/projects/useProjects';
import type { RouteProps } from '../../navigation/types';

export function EquipmentDetailScreen({ route }: RouteProps<'EquipmentDetail'>): ReactNode {
  const { equipmentId, pointId } = route.params;
  const { t } = useTranslation();
  const equipment = useEquipment(equipmentId).data;
  const project = useProject(equipment?.projectId);

  return (
    <Screen title={equipment?.code ?? t('common.destinations.Equipment')} subtitle={project?.name}>
      <EquipmentPanel
        key={equipmentId}
        equipmentId={equipmentId}
        initialPointId={pointId}
        layout="full"
      />
    </Screen>
  );
}
