import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedEquipment } from './CachedEquipment';
import { EquipmentAlarmCards } from './EquipmentAlarmCards';
import { EquipmentHeader } from './EquipmentHeader';
import { PointCard } from './PointCard';
import { PointTrendCard } from './PointTrendCard';
import { useEarlyWarningList } from '../../hooks/earlyWarnings/useEarlyWarnings';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useEquipmentWatch } from '../../hooks/equipment/useEquipmentWatch';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentDetail } from '../../types/api';
import { isUncachedOffline } from '../../utils/queries';
import { getValueZone } from '../../utils/thresholds';
import { formatRecentTime } from '../../utils/time';
import { EquipmentMaintenance } from '../maintenance/EquipmentMaintenance';
import { MaintenanceWindowNotices } from '../maintenance/MaintenanceWindowNotices';
import { ScreenScroll } from '../shell';
import { Notice, QueryView, Row } from '../ui';

interface Props {
  equipmentId: string;
  initialPointId?: string;
  layout: 'full' | 'pane';
}

/** The detail of equipment, beside the list or as a screen of its own. */
export function EquipmentPanel({ equipmentId, initialPointId, layout }: Props): ReactNode {
  const query = useEquipment(equipmentId);
  useEquipmentWatch(equipmentId);

  const detail = (
    <QueryView query={query}>
      {(equipment) => <EquipmentContent equipment={equipment} initialPointId={initialPointId} />}
    </QueryView>
  );

  return (
    <ScreenScroll layout={layout} onRefresh={query.refetch}>
      {isUncachedOffline(query) ? (
        <CachedEquipment equipmentId={equipmentId} fallback={detail} />
      ) : (
        detail
      )}
    </ScreenScroll>
  );
}

function EquipmentContent({
  equipment,
  initialPointId,
}: {
  equipment: EquipmentDetail;
  initialPointId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useNavigation();
  const timeZone = useTimeZone(equipment.projectId);
  const { id: equipmentId, points, status, lastSeenAt } = equipment;
  const earlyWarnings = useEarlyWarningList({ equipmentId }).data ?? [];
  const [pointId, setPointId] = useState(
    () =>
      initialPointId ??
      points.find(
        (point) => point.lastValue !== null && getValueZone(point.lastValue, point) !== 'normal',
      )?.id,
  );
  const selectedPoint =
    points.find(({ id }) => id === (pointId ?? earlyWarnings[0]?.pointId)) ?? points[0];

  return (
    <>
      <EquipmentHeader equipment={equipment} selectedPoint={selectedPoint} />
      <MaintenanceWindowNotices equipment={equipment} />
      {status === 'offline' && (
        <Notice
          tone="offline"
          message={
            lastSeenAt
              ? t('equipment.lastSeen', { time: formatRecentTime(lastSeenAt, timeZone) })
              : t('equipment.neverSeen')
          }
        />
      )}
      {selectedPoint && (
        <>
          <Row role="radiogroup" aria-label={equipment.name} align="stretch" wrap>
            {points.map((point) => (
              <PointCard
                key={point.id}
                point={point}
                isSelected={point === selectedPoint}
                onPress={() => setPointId(point.id)}
              />
            ))}
          </Row>
          <PointTrendCard point={selectedPoint} />
        </>
      )}
      {!selectedPoint && equipment.isMonitored && (
        <Notice
          message={t('equipment.noPoints')}
          action={
            isAdmin
              ? {
                  label: t('equipment.addPoint'),
                  onPress: () => navigation.navigate('PointForm', { equipmentId }),
                }
              : undefined
          }
        />
      )}
      <EquipmentAlarmCards equipment={equipment} earlyWarnings={earlyWarnings} />
      <EquipmentMaintenance equipment={equipment} />
    </>
  );
}
