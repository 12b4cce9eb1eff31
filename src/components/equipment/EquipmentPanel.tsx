import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedEquipment } from './CachedEquipment';
import { EquipmentSummary } from './EquipmentSummary';
import { PointCard } from './PointCard';
import { PointTrendCard } from './PointTrendCard';
import { StatusBadge } from './StatusBadge';
import { useAlarmList } from '../../hooks/alarms/useAlarms';
import { useLayout } from '../../hooks/common/useLayout';
import { useEarlyWarningList } from '../../hooks/earlyWarnings/useEarlyWarnings';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useEquipmentWatch } from '../../hooks/equipment/useLiveReading';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentDetail } from '../../types/api';
import { isUncachedOffline } from '../../utils/queries';
import { getValueZone } from '../../utils/thresholds';
import { formatRecentTime } from '../../utils/time';
import { AlarmRow } from '../alarms/AlarmRow';
import { EarlyWarningRow } from '../earlyWarnings/EarlyWarningRow';
import { EquipmentMaintenance } from '../maintenance/EquipmentMaintenance';
import { MaintenanceWindowNotices } from '../maintenance/MaintenanceWindowNotices';
import { ScreenScroll } from '../shell';
import { Button, ListCard, Notice, QueryView, Row } from '../ui';

// Beside the buttons, a longer name would be squeezed into a narrow column.
const MAX_INLINE_NAME_LENGTH = 20;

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
  const { isTablet } = useLayout();
  const { isAdmin } = useProfile();
  const navigation = useNavigation();
  const timeZone = useTimeZone(equipment.projectId);
  const { id: equipmentId, points, status, lastSeenAt } = equipment;
  const alarms = useAlarmList({ equipmentId }).data ?? [];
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

  const hasInlineActions = isTablet && equipment.name.length <= MAX_INLINE_NAME_LENGTH;
  const actions = (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon="location-outline"
        label={t('equipment.locate')}
        grow={!hasInlineActions}
        onPress={() => navigation.navigate('FaultLocation', { equipmentId })}
      />
      {isAdmin && selectedPoint && (
        <Button
          variant="secondary"
          icon="options-outline"
          label={t('equipment.thresholds')}
          grow={!hasInlineActions}
          onPress={() => navigation.navigate('Thresholds', { pointId: selectedPoint.id })}
        />
      )}
      {isAdmin && (
        <Button
          variant="secondary"
          icon="create-outline"
          isIconOnly
          label={t('common.edit')}
          onPress={() => navigation.navigate('EquipmentSetup', { equipmentId })}
        />
      )}
    </Row>
  );

  return (
    <>
      <EquipmentSummary
        equipment={equipment}
        isProminent
        tags={<StatusBadge status={status} isMonitored={equipment.isMonitored} />}
        trailing={hasInlineActions && actions}
      />
      {!hasInlineActions && actions}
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
      {alarms.length > 0 && (
        <ListCard title={t('equipment.openAlarms')}>
          {alarms.map((alarm) => (
            <AlarmRow
              key={alarm.id}
              alarm={alarm}
              context={t('alarms.sinceTime', {
                time: formatRecentTime(alarm.lastBreachStartedAt, timeZone),
              })}
              onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
            />
          ))}
        </ListCard>
      )}
      {earlyWarnings.length > 0 && (
        <ListCard title={t('earlyWarnings.title')}>
          {earlyWarnings.map((warning) => (
            <EarlyWarningRow
              key={warning.id}
              warning={warning}
              context={t('alarms.sinceTime', { time: formatRecentTime(warning.onsetAt, timeZone) })}
              onPress={() =>
                navigation.navigate('EarlyWarningDetail', { earlyWarningId: warning.id })
              }
            />
          ))}
        </ListCard>
      )}
      <EquipmentMaintenance equipment={equipment} />
    </>
  );
}
