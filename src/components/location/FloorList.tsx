import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../theme';
import { listFloorsByPlan, type LocalBuilding, type LocalFloorPlan } from '../../utils/floorPlans';
import { formatFloor } from '../../utils/text';
import { StoredImage } from '../photos/StoredImage';
import { PendingBadge } from '../queue/PendingBadge';
import { Icon, ListRow, PagedList } from '../ui';

interface Props {
  building: LocalBuilding;
  selectedFloor: number | undefined;
  onSelect: (floor: number) => void;
  onRefresh: () => Promise<unknown>;
}

export function FloorList({ building, selectedFloor, onSelect, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const rows = listFloorsByPlan(building).map((floor) => ({
    floor,
    plan: building.floorPlans[floor],
  }));
  return (
    <PagedList
      list={{ data: rows, error: null, refetch: onRefresh }}
      getKey={({ floor }) => String(floor)}
      getSection={({ plan }) => ({ key: plan ? 'withPlan' : 'withoutPlan' })}
      renderItem={({ floor, plan }) => (
        <ListRow
          leading={<PlanThumbnail plan={plan} />}
          title={formatFloor(floor)}
          subtitle={t(plan ? 'location.plans.withPlan' : 'location.plans.withoutPlan')}
          tags={building.pendingFloors.includes(floor) && <PendingBadge />}
          isSelected={floor === selectedFloor}
          onPress={() => onSelect(floor)}
        />
      )}
      empty={{ icon: 'map', title: t('location.plans.withoutPlan') }}
    />
  );
}

function PlanThumbnail({ plan }: { plan: LocalFloorPlan | undefined }): ReactNode {
  return (
    <View style={[styles.thumbnail, !plan && styles.emptyThumbnail]}>
      <Icon name={plan ? 'map-outline' : 'add'} color={tones.offline.indicator} />
      {plan && (
        <StoredImage imageId={plan.imageId} size="thumbnail" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
  },
  emptyThumbnail: { borderStyle: 'dashed' },
});
