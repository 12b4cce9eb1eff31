import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectSummary } from '../../types/api';
import { findWorstSeverity } from '../../utils/alarms';
import { Badge, TONE_ICONS } from '../ui';

export function ProjectBadge({
  project: { alarmCounts, statusCounts },
}: {
  project: ProjectSummary;
}): ReactNode {
  const { t } = useTranslation();
  const severity = findWorstSeverity(alarmCounts);
  if (severity) {
    return (
      <Badge
        tone={severity}
        icon={TONE_ICONS[severity]}
        label={t('portfolio.openAlarmCount', { count: alarmCounts.total })}
      />
    );
  }
  if (statusCounts.total === 0) return <Badge tone="info" label={t('portfolio.noEquipment')} />;
  if (statusCounts.normal < statusCounts.total)
    return <Badge tone="offline" label={t('portfolio.noOpenAlarms')} />;
  return <Badge tone="normal" icon={TONE_ICONS.normal} label={t('portfolio.allNormal')} />;
}
