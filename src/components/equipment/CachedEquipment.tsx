import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EquipmentSummary } from './EquipmentSummary';
import { StatusBadge } from './StatusBadge';
import { useCachedEquipment } from '../../hooks/equipment/useCachedEquipment';
import { Card, EmptyState, Skeleton } from '../ui';

interface Props {
  equipmentId: string;
  /** Shown if no cached list has the equipment. */
  fallback: ReactNode;
}

/** What the cached lists know of equipment whose detail is not on the device. */
export function CachedEquipment({ equipmentId, fallback }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSearching, match } = useCachedEquipment(equipmentId);
  if (!match) return isSearching ? <Skeleton /> : fallback;

  const { equipment, projectId } = match;
  return (
    <>
      <EquipmentSummary
        equipment={equipment}
        isProminent
        tags={
          'status' in equipment && (
            <StatusBadge status={equipment.status} isMonitored={equipment.isMonitored} />
          )
        }
      />
      <Card style={styles.card}>
        <EmptyState
          icon="cloud-offline"
          tone="offline"
          title={t('equipment.notCachedTitle')}
          message={t('equipment.notCachedMessage')}
          action={{
            variant: 'secondary',
            icon: 'construct-outline',
            label: t('workOrders.actions.create'),
            onPress: () => navigation.navigate('WorkOrderForm', { projectId, equipment }),
          }}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
