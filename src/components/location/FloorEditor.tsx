import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloorPlanView } from './FloorPlanView';
import { PlacementBar } from './PlacementBar';
import { NoPlanState, type FloorProps } from './PlanButtons';
import { PlanLayout } from './PlanLayout';
import { useFloorEquipment } from '../../hooks/location/useFloorData';
import { usePlacement } from '../../hooks/location/usePlacement';
import { colors, spacing } from '../../theme';
import {
  createMarker,
  formatFloorName,
  getPlanPosition,
  listEquipmentMarkers,
  type LocalEquipment,
} from '../../utils/floorPlans';
import { joinDetails } from '../../utils/text';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { PendingBadge } from '../queue/PendingBadge';
import { Icon, PagedList, SectionHeader, type ListSection } from '../ui';

interface Props extends FloorProps {
  layout: 'full' | 'pane';
}

/** A floor's plan, with the equipment to place on it. */
export function FloorEditor({ building, floor, layout }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useFloorEquipment(building.id, floor);
  const equipment = list.data ?? [];
  const placement = usePlacement(equipment);
  const { selectedEquipment, selectEquipment } = placement;
  const plan = building.floorPlans[floor];
  if (!plan) return <NoPlanState building={building} floor={floor} />;

  const placedEquipment = equipment.filter(getPlanPosition);
  const unplacedEquipment = equipment.filter((item) => !getPlanPosition(item));

  function getSection(item: LocalEquipment): ListSection {
    const key = getPlanPosition(item) ? 'placed' : 'unplaced';
    const header = (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`location.placement.${key}`)} />
      </View>
    );
    return { key, header };
  }

  return (
    <PlanLayout
      layout={layout}
      drawing={
        <FloorPlanView
          floorName={formatFloorName(building.name, floor)}
          plan={plan}
          pin={selectedEquipment && createMarker(selectedEquipment, 'info')}
          dots={listEquipmentMarkers(equipment, selectedEquipment?.id)}
          onPressPosition={selectedEquipment && placement.placeEquipment}
          onPressDot={selectEquipment}
        />
      }
    >
      {equipment.length > 0 && <PlacementBar equipment={equipment} placement={placement} />}
      <PagedList
        list={{ ...list, data: list.data && [...unplacedEquipment, ...placedEquipment] }}
        getKey={({ id }) => id}
        getSection={getSection}
        renderItem={(item) => (
          <EquipmentRow
            equipment={item}
            subtitle={joinDetails(item.code, item.room)}
            tags={item.isPending && <PendingBadge />}
            trailing={
              <Icon
                name={getPlanPosition(item) ? 'location' : 'add-circle-outline'}
                size={22}
                color={colors.primary}
              />
            }
            isSelected={item === selectedEquipment}
            onPress={() => selectEquipment(item === selectedEquipment ? undefined : item.id)}
          />
        )}
        empty={{
          icon: 'cube',
          title: t('location.placement.emptyTitle'),
          message: t('location.placement.emptyMessage'),
        }}
      />
    </PlanLayout>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: spacing.sm },
});
