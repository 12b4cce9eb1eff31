import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AlarmTags } from './AlarmTags';
import { AlarmTimeline } from './AlarmTimeline';
import { AlarmValue } from './AlarmValue';
import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useEquipmentWatch } from '../../hooks/equipment/useEquipmentWatch';
import { useProject, useTimeZone } from '../../hooks/projects/useProjects';
import { colors } from '../../theme';
import type { AlarmDetail, AlarmState } from '../../types/api';
import type { LocalAlarm } from '../../utils/alarmActions';
import { explainLikelySource, formatAlarmMessage, formatAlarmPeriod } from '../../utils/alarms';
import { joinDetails } from '../../utils/text';
import { MINUTE_MS } from '../../utils/time';
import { findCoveringRange } from '../../utils/trend';
import { EquipmentSummary } from '../equipment/EquipmentSummary';
import { StatusBadge } from '../equipment/StatusBadge';
import { TrendChart } from '../equipment/TrendChart';
import { FaultLocationPreview } from '../location/FaultLocationPreview';
import { Badge, Column, Notice, Row, Text, type BadgeProps } from '../ui';

const STATE_BADGES: Record<AlarmState, Omit<BadgeProps, 'label'>> = {
  active: { tone: 'offline', icon: 'ellipse-outline' },
  acknowledged: { tone: 'info', icon: 'checkmark' },
  resolved: { tone: 'normal', icon: 'checkmark-done' },
};

export function AlarmDetails({ alarm }: { alarm: LocalAlarm<AlarmDetail> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isWide } = useLayout();
  const project = useProject(alarm.projectId);
  const timeZone = useTimeZone(alarm.projectId);
  const { equipment, equipmentId } = alarm;
  const isDeleted = equipment.deletedAt !== null;
  const points = useEquipment(equipmentId).data?.points;
  const point = isDeleted ? undefined : points?.find(({ id }) => id === alarm.pointId);
  const range = findCoveringRange(useNow(MINUTE_MS) - Date.parse(alarm.lastBreachStartedAt));
  const openEquipment = (): void =>
    navigation.navigate('EquipmentDetail', { equipmentId, pointId: point?.id });
  useEquipmentWatch(equipmentId);

  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row gap="sm" wrap>
          <StatusBadge status={alarm.severity} />
          <Badge {...STATE_BADGES[alarm.state]} label={t(`alarms.state.${alarm.state}`)} />
          <AlarmTags alarm={alarm} />
        </Row>
        <Row align="flex-end" wrap>
          <Column gap="none" style={styles.title}>
            <Text variant="heading" role="heading">
              {formatAlarmMessage(alarm)}
            </Text>
            <Text variant={isTablet ? 'body' : 'detail'} color={colors.textSecondary}>
              {joinDetails(project?.name, formatAlarmPeriod(alarm, timeZone))}
            </Text>
          </Column>
          {point && <AlarmValue alarm={alarm} point={point} />}
        </Row>
      </Column>
      <EquipmentSummary equipment={equipment} onPress={isDeleted ? undefined : openEquipment} />
      {alarm.group && <Notice icon="locate" message={explainLikelySource(alarm.group)} />}
      {point && <TrendChart point={point} range={range} height={isTablet && !isWide ? 320 : 130} />}
      {!isDeleted && <FaultLocationPreview equipment={equipment} />}
      <AlarmTimeline alarm={alarm} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 170 },
});
