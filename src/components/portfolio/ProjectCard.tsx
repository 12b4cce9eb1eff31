import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '../../theme';
import { Severity, type ProjectSummary } from '../../types/api';
import { findWorstSeverity } from '../../utils/alarms';
import { formatNumber, formatShare } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { ProjectEnergyToday } from '../energy/ProjectEnergyToday';
import { STATUS_DISPLAY_ORDER } from '../equipment/StatusBadge';
import { Badge, Card, Column, IconTile, Row, SegmentBar, Text, TONE_ICONS } from '../ui';

interface Props {
  project: ProjectSummary;
  onPress: () => void;
}

export function ProjectCard({ project, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { statusCounts } = project;
  const faultCounts = Object.values(Severity).map(
    (status) =>
      statusCounts[status] > 0 &&
      t(`portfolio.statusCount.${status}`, { count: statusCounts[status] }),
  );

  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="business" size="medium" />
        <Column gap="none" grow>
          <Row gap="sm" rowGap="xs" justify="space-between" wrap>
            <Text variant="subheading" numberOfLines={2}>
              {project.name}
            </Text>
            <ProjectBadge project={project} />
          </Row>
          <Text variant="detail">
            {joinDetails(
              project.city,
              t('portfolio.equipmentCount', { total: formatNumber(project.equipmentCount) }),
            )}
          </Text>
        </Column>
      </Row>
      {statusCounts.total > 0 && (
        <>
          <SegmentBar
            segments={STATUS_DISPLAY_ORDER.map((status) => ({
              weight: statusCounts[status],
              color: tones[status].indicator,
            }))}
          />
          <Row gap="xs" justify="space-between" wrap>
            {statusCounts.monitored > 0 ? (
              <Text variant="detail">
                <Text variant="detailStrong">{`${formatShare(project.onlineCount, statusCounts.monitored)}% `}</Text>
                {joinDetails(t('portfolio.online'), ...faultCounts)}
              </Text>
            ) : (
              <Text variant="detail">{t('equipment.notMonitored')}</Text>
            )}
            <ProjectEnergyToday projectId={project.id} />
          </Row>
        </>
      )}
    </Card>
  );
}

export function ProjectBadge({
  project: { alarmCounts, statusCounts },
}: Pick<Props, 'project'>): ReactNode {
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
