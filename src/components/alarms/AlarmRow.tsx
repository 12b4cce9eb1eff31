import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AlarmTags } from './AlarmTags';
import { useNow } from '../../hooks/common/useNow';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { colors } from '../../theme';
import type { LocalAlarm } from '../../utils/alarmActions';
import { formatAlarmMessage } from '../../utils/alarms';
import { formatFloorName } from '../../utils/floorPlans';
import { joinDetails } from '../../utils/text';
import { formatDate, formatDuration, SECOND_MS } from '../../utils/time';
import { StatusBadge } from '../equipment/StatusBadge';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import { Badge, IconTile, ListRow, Text, TONE_ICONS, type ListRowProps } from '../ui';

const AGE_INTERVAL_MS = 10 * SECOND_MS;

interface Props extends Pick<ListRowProps, 'isSelected' | 'isChecked' | 'onPress' | 'onLongPress'> {
  alarm: LocalAlarm;
  /** Replaces the equipment's name and location in the subtitle. */
  context?: string;
  /** Shown in a list of several projects. */
  projectName?: string;
  isLikelySource?: boolean;
  /** Shows the severity as a badge, which leaves the icon to the equipment's system. */
  showsSeverityBadge?: boolean;
}

export function AlarmRow({
  alarm,
  context,
  projectName,
  isLikelySource,
  showsSeverityBadge,
  ...row
}: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(AGE_INTERVAL_MS);
  const timeZone = useTimeZone(alarm.projectId);
  const { equipment, severity } = alarm;

  return (
    <ListRow
      {...row}
      leading={
        <IconTile
          icon={showsSeverityBadge ? SYSTEM_ICONS[equipment.systemType] : TONE_ICONS[severity]}
          tone={severity}
        />
      }
      title={formatAlarmMessage(alarm)}
      subtitle={
        context ??
        joinDetails(
          equipment.name,
          projectName ?? formatFloorName(equipment.buildingName, equipment.floor),
        )
      }
      footnote={joinDetails(
        alarm.state !== 'active' && alarm.resolvedAt === null && t(`alarms.state.${alarm.state}`),
        alarm.workOrderNumber,
      )}
      tags={
        <>
          {isLikelySource && (
            <Badge tone="info" icon="locate" label={t('alarms.group.likelySource')} />
          )}
          <AlarmTags alarm={alarm} />
        </>
      }
      trailing={
        <>
          {showsSeverityBadge && <StatusBadge status={severity} />}
          <Text
            variant="detail"
            color={colors.textOnTint}
            align="right"
            isTabular
            style={styles.age}
          >
            {alarm.resolvedAt
              ? formatDate(alarm.resolvedAt, timeZone)
              : formatDuration(now - Date.parse(alarm.lastBreachStartedAt))}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  age: { minWidth: 44, flexShrink: 0 },
});
