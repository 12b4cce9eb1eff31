import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HISTORY_FILTERS,
  useMaintenanceHistory,
} from '../../hooks/maintenance/useMaintenanceHistory';
import { spacing } from '../../theme';
import type { EquipmentDetail } from '../../types/api';
import { getRecordTime, isWorkOrder, type HistoryRecord } from '../../utils/maintenanceHistory';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Badge, Button, ChipGroup, IconTile, ListRow, QueryListCard } from '../ui';
import { WorkOrderRow } from '../workOrders/WorkOrderRow';

export function MaintenanceHistoryCard({ equipment }: { equipment: EquipmentDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useMaintenanceHistory(equipment.id);
  const { data: records, filter, setFilter, showMore, isLoadingMore } = history;

  return (
    <QueryListCard
      query={history}
      title={t('maintenance.history.title')}
      emptyText={t('maintenance.history.empty')}
      action={{
        label: t('workOrders.actions.create'),
        onPress: () =>
          navigation.navigate('WorkOrderForm', { projectId: equipment.projectId, equipment }),
      }}
    >
      {setFilter && (
        <View style={styles.filters}>
          <ChipGroup
            label={t('maintenance.history.title')}
            options={HISTORY_FILTERS.map((value) => ({
              value,
              label: t(`maintenance.history.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {records?.map((record) => (
        <HistoryRow key={record.id} record={record} />
      ))}
      {showMore && (
        <Button
          variant="link"
          label={t('maintenance.history.showMore')}
          isBusy={isLoadingMore}
          onPress={showMore}
        />
      )}
    </QueryListCard>
  );
}

function HistoryRow({ record }: { record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isWorkOrder(record)) return <WorkOrderRow workOrder={record} variant="history" />;

  const { stopFlagCount } = record;
  return (
    <ListRow
      leading={<IconTile icon="clipboard" tone={stopFlagCount ? 'warning' : 'normal'} />}
      title={record.name}
      subtitle={joinDetails(
        formatDate(getRecordTime(record), record.timeZone),
        record.submitter?.name,
        !stopFlagCount && t('maintenance.history.noFlags'),
      )}
      trailing={
        stopFlagCount ? (
          <Badge
            tone="warning"
            icon="flag"
            label={t('inspections.flagCount', { count: stopFlagCount })}
          />
        ) : undefined
      }
      onPress={() => navigation.navigate('Round', { roundId: record.id })}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
