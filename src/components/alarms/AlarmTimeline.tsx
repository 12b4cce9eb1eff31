import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/projects/useProjects';
import type { AlarmDetail } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { Column, SectionHeader, Timeline } from '../ui';

export function AlarmTimeline({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(alarm.projectId);
  if (alarm.events.length === 0) return null;

  const resolveNote = alarm.resolvedBy ? alarm.resolveNote : t('alarms.systemNote');
  return (
    <Column>
      <SectionHeader title={t('alarms.timeline.title')} />
      <Timeline
        entries={alarm.events.map(({ id, kind, actor, recipients, occurredAt }) => ({
          key: id,
          title: t(`alarms.timeline.${kind}`),
          detail: joinDetails(
            actor?.name,
            ...recipients.map(({ name }) => name),
            kind === 'resolved' && resolveNote,
          ),
          time: formatRecentTime(occurredAt, timeZone),
        }))}
      />
    </Column>
  );
}
