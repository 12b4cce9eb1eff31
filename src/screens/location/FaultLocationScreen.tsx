import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingSection } from '../../components/location/BuildingSection';
import { DrawingCard } from '../../components/location/DrawingCard';
import { FaultLocationPanel } from '../../components/location/FaultLocationPanel';
import { FloorPlanView } from '../../components/location/FloorPlanView';
import { PlanLayout } from '../../components/location/PlanLayout';
import { HeaderButton, QueryScreen, Screen } from '../../components/shell';
import { QueryView, Skeleton } from '../../components/ui';
import {
  useFaultLocation,
  useLocatedEquipment,
  type FaultLocation,
  type LocatedEquipment,
} from '../../hooks/location/useFaultLocation';
import { useProject } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { RouteProps } from '../../navigation/types';
import { formatFloorName } from '../../utils/floorPlans';

export function FaultLocationScreen({ route }: RouteProps<'FaultLocation'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocatedEquipment(route.params.equipmentId);
  return (
    <QueryScreen title={t('location.title')} query={query}>
      {(equipment) => <EquipmentLocation equipment={equipment} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface EquipmentLocationProps {
  equipment: LocatedEquipment;
  onRefresh: () => Promise<unknown>;
}

function EquipmentLocation({ equipment, onRefresh }: EquipmentLocationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useProfile();
  const location = useFaultLocation(equipment);
  const project = useProject(equipment.projectId ?? location.building.data?.projectId);
  const { id: equipmentId, buildingId } = equipment;

  const actions = isAdmin && (
    <>
      {location.plan && location.pin && (
        <HeaderButton
          icon="move"
          label={t('location.position.move')}
          onPress={() => navigation.navigate('PlanPosition', { equipmentId })}
        />
      )}
      <HeaderButton
        icon="layers-outline"
        label={t('location.plans.title')}
        onPress={() => navigation.navigate('FloorPlans', { buildingId })}
      />
    </>
  );

  return (
    <Screen title={t('location.title')} subtitle={project?.name} actions={actions}>
      <PlanLayout drawing={<LocationDrawing equipment={equipment} location={location} />}>
        <FaultLocationPanel equipment={equipment} location={location} onRefresh={onRefresh} />
      </PlanLayout>
    </Screen>
  );
}

interface LocationDrawingProps {
  equipment: LocatedEquipment;
  location: FaultLocation;
}

/** The floor's plan, or the building's section if the floor has none. */
function LocationDrawing({
  equipment: { buildingName, floor },
  location: { building, plan, tone, pin, dots },
}: LocationDrawingProps): ReactNode {
  const navigation = useNavigation();
  if (plan) {
    return (
      <FloorPlanView
        floorName={formatFloorName(buildingName, floor)}
        plan={plan}
        pin={pin}
        dots={dots}
        onPressDot={(alarmId) => navigation.navigate('AlarmDetail', { alarmId })}
      />
    );
  }
  return (
    <DrawingCard>
      {(size) => (
        <QueryView query={building} skeleton={<Skeleton height={size.height} />}>
          {(data) => (
            <BuildingSection building={data} floor={floor} tone={tone} size={size} hasLabel />
          )}
        </QueryView>
      )}
    </DrawingCard>
  );
}
