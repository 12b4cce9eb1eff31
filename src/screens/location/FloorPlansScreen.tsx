import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloorEditor } from '../../components/location/FloorEditor';
import { FloorList } from '../../components/location/FloorList';
import { EditPlanButtons } from '../../components/location/PlanButtons';
import { PendingBadge } from '../../components/queue/PendingBadge';
import { ListDetailLayout, QueryScreen, Screen } from '../../components/shell';
import { useLayout } from '../../hooks/common/useLayout';
import { useBuildingPlans } from '../../hooks/location/useFloorData';
import type { RouteProps } from '../../navigation/types';
import { formatFloorName, listFloorsByPlan, type LocalBuilding } from '../../utils/floorPlans';
import { joinDetails } from '../../utils/text';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function FloorPlansScreen({ route }: RouteProps<'FloorPlans'>): ReactNode {
  const { t } = useTranslation();
  const query = useBuildingPlans(route.params.buildingId);
  return (
    <QueryScreen title={t('location.plans.title')} query={query}>
      {(building) => <BuildingFloors building={building} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface Props {
  building: LocalBuilding;
  onRefresh: () => Promise<unknown>;
}

/** In a narrow window the chosen floor replaces the list, and going back returns to the list. */
function BuildingFloors({ building, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const navigation = useNavigation();
  const floors = listFloorsByPlan(building);
  const [defaultFloor] = useState(floors[0]);
  const [chosenFloor, setChosenFloor] = useState<number>();
  const floor = isWide ? (chosenFloor ?? defaultFloor) : chosenFloor;
  const hasOpenFloor = floor !== undefined;

  usePreventRemove(hasOpenFloor && !isWide, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setChosenFloor(undefined);
    else navigation.dispatch(action);
  });

  const buttons = hasOpenFloor && <EditPlanButtons building={building} floor={floor} />;
  const editor = hasOpenFloor && (
    <FloorEditor key={floor} building={building} floor={floor} layout={isWide ? 'pane' : 'full'} />
  );

  if (hasOpenFloor && !isWide) {
    return (
      <Screen
        title={formatFloorName(building.name, floor)}
        actions={
          <>
            {building.pendingFloors.includes(floor) && <PendingBadge />}
            {buttons}
          </>
        }
      >
        {editor}
      </Screen>
    );
  }
  const summary = t('location.plans.summary', {
    planCount: Object.keys(building.floorPlans).length,
    count: floors.length,
  });
  return (
    <Screen
      title={t('location.plans.title')}
      subtitle={joinDetails(building.name, summary)}
      actions={buttons}
    >
      <ListDetailLayout detail={editor}>
        <FloorList
          building={building}
          selectedFloor={floor}
          onSelect={setChosenFloor}
          onRefresh={onRefresh}
        />
      </ListDetailLayout>
    </Screen>
  );
}
