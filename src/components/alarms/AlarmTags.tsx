import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalAlarm } from '../../utils/alarmActions';
import { isRecovered } from '../../utils/alarms';
import { PendingBadge } from '../queue/PendingBadge';
import { Badge, TONE_ICONS } from '../ui';

export function AlarmTags({ alarm }: { alarm: LocalAlarm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isRecovered(alarm) && alarm.state !== 'resolved' && (
        <Badge tone="normal" icon={TONE_ICONS.normal} label={t('alarms.recovered')} />
      )}
      {alarm.occurrenceCount > 1 && (
        <Badge
          tone="offline"
          icon="repeat"
          label={t('alarms.occurrences', { count: alarm.occurrenceCount })}
        />
      )}
      {alarm.isPlanned && <Badge tone="info" icon="build" label={t('alarms.planned')} />}
      {alarm.isPending && <PendingBadge />}
    </>
  );
}
