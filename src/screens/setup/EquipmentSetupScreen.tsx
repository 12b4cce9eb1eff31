import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EquipmentActionsCard,
  EquipmentDetailsCard,
  EquipmentPointsCard,
} from '../../components/setup/EquipmentCards';
import { SetupGuide } from '../../components/setup/SetupGuide';
import { UnsentChangesCard } from '../../components/setup/UnsentChangesCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { DestructiveButton, QueryView, ResponsiveColumns } from '../../components/ui';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useProject } from '../../hooks/projects/useProjects';
import { useEquipmentActions } from '../../hooks/setup/useEquipmentActions';
import type { RouteProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function EquipmentSetupScreen({
  navigation,
  route,
}: RouteProps<'EquipmentSetup'>): ReactNode {
  const { equipmentId } = route.params;
  const { t } = useTranslation();
  const query = useEquipment(equipmentId);
  const project = useProject(query.data?.projectId);
  const { deleteEquipment } = useEquipmentActions();

  function closeEquipmentScreens(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params }) => !(params && 'equipmentId' in params && params.equipmentId === equipmentId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <Screen
      title={query.data?.name ?? t('common.destinations.Equipment')}
      subtitle={joinDetails(t('setup.equipment.title'), project?.name)}
    >
      <ScreenScroll key={equipmentId} onRefresh={query.refetch}>
        <QueryView query={query}>
          {(equipment) => (
            <>
              {/* Until the equipment has a point, its empty list of points shows the next step. */}
              {equipment.points.length > 0 ? (
                <SetupGuide projectId={equipment.projectId} />
              ) : (
                <UnsentChangesCard />
              )}
              <EquipmentPointsCard equipment={equipment} />
              <ResponsiveColumns
                first={<EquipmentDetailsCard equipment={equipment} />}
                second={
                  <>
                    <EquipmentActionsCard equipment={equipment} />
                    <DestructiveButton
                      label={t('setup.equipment.delete')}
                      title={t('setup.deleteTitle', { name: equipment.name })}
                      message={t('setup.equipment.deleteMessage')}
                      onConfirm={() => deleteEquipment(equipment).then(closeEquipmentScreens)}
                    />
                  </>
                }
              />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
