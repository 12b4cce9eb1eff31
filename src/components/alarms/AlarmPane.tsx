import type { ReactNode } from 'react';

import { AlarmButtons, hasAlarmButtons } from './AlarmButtons';
import { AlarmDetails } from './AlarmDetails';
import { useAlarm } from '../../hooks/alarms/useAlarms';
import type { AlarmRead } from '../../types/api';
import { DetailPane } from '../shell';
import { QueryView } from '../ui';

interface Props {
  alarmId: string;
  onResolve: (alarm: AlarmRead) => void;
}

export function AlarmPane({ alarmId, onResolve }: Props): ReactNode {
  const query = useAlarm(alarmId);
  const alarm = query.data;
  return (
    <DetailPane
      footer={
        alarm &&
        hasAlarmButtons(query) && <AlarmButtons alarm={alarm} onResolve={() => onResolve(alarm)} />
      }
    >
      <QueryView query={query}>{(data) => <AlarmDetails alarm={data} />}</QueryView>
    </DetailPane>
  );
}
