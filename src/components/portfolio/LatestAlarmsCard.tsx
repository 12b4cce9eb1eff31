import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/common/useLayout';
import type { LocalAlarm } from '../../utils/alarmActions';
import { AlarmRow } from '../alarms/AlarmRow';
import { IconTile, ListCard, ListRow, TONE_ICONS } from '../ui';

interface Props {
  alarms: readonly LocalAlarm[];
  openAlarmCount: number;
  onSeeAll: () => void;
}

export function LatestAlarmsCard({ alarms, openAlarmCount, onSeeAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const label =
    openAlarmCount > 0
      ? t('portfolio.dashboard.seeAllCount', { count: openAlarmCount })
      : t('common.seeAll');

  return (
    <ListCard title={t('portfolio.dashboard.latestAlarms')} action={{ label, onPress: onSeeAll }}>
      {alarms.map((alarm) => (
        <AlarmRow
          key={alarm.id}
          alarm={alarm}
          showsSeverityBadge={isTablet}
          onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
        />
      ))}
      {alarms.length === 0 && (
        <ListRow
          leading={<IconTile icon={TONE_ICONS.normal} tone="normal" />}
          title={t('alarms.emptyTitle')}
          subtitle={t('alarms.emptyMessage')}
        />
      )}
    </ListCard>
  );
}
