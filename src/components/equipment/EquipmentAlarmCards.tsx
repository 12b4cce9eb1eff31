import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlarmList } from '../../hooks/alarms/useAlarms';
import { useTimeZone } from '../../hooks/projects/useProjects';
import type { EquipmentRead } from '../../types/api';
import type { LocalEarlyWarning } from '../../utils/earlyWarnings';
import { formatRecentTime } from '../../utils/time';
import { AlarmRow } from '../alarms/AlarmRow';
import { EarlyWarningRow } from '../earlyWarnings/EarlyWarningRow';
import { ListCard } from '../ui';

interface Props {
  equipment: EquipmentRead;
  earlyWarnings: readonly LocalEarlyWarning[];
}

/** The open alarms and early warnings of equipment. A card without rows is left out. */
export function EquipmentAlarmCards({ equipment, earlyWarnings }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone(equipment.projectId);
  const alarms = useAlarmList({ equipmentId: equipment.id }).data ?? [];
  const formatOnset = (instant: string): string =>
    t('alarms.sinceTime', { time: formatRecentTime(instant, timeZone) });

  return (
    <>
      {alarms.length > 0 && (
        <ListCard title={t('equipment.openAlarms')}>
          {alarms.map((alarm) => (
            <AlarmRow
              key={alarm.id}
              alarm={alarm}
              context={formatOnset(alarm.lastBreachStartedAt)}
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
              context={formatOnset(warning.onsetAt)}
              onPress={() =>
                navigation.navigate('EarlyWarningDetail', { earlyWarningId: warning.id })
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
