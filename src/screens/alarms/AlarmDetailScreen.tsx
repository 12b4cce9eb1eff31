import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmButtons, hasAlarmButtons } from '../../components/alarms/AlarmButtons';
import { AlarmDetails } from '../../components/alarms/AlarmDetails';
import { ResolveAlarmDialog } from '../../components/alarms/ResolveAlarmDialog';
import { Screen, ScreenScroll } from '../../components/shell';
import { Card, QueryView } from '../../components/ui';
import { useAlarm } from '../../hooks/alarms/useAlarms';
import type { RouteProps } from '../../navigation/types';

export function AlarmDetailScreen({ route }: RouteProps<'AlarmDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useAlarm(route.params.alarmId);
  const [isResolving, setIsResolving] = useState(false);
  const alarm = query.data;

  return (
    <Screen
      title={t('alarms.alarm')}
      footer={
        alarm &&
        hasAlarmButtons(query) && (
          <AlarmButtons alarm={alarm} onResolve={() => setIsResolving(true)} />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {(data) => (
            <Card>
              <AlarmDetails alarm={data} />
            </Card>
          )}
        </QueryView>
      </ScreenScroll>
      {isResolving && alarm && (
        <ResolveAlarmDialog target={alarm} onClose={() => setIsResolving(false)} />
      )}
    </Screen>
  );
}
