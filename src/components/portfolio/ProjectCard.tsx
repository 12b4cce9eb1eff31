import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectBadge } from './ProjectBadge';
import { tones } from '../../theme';
import type { ProjectSummary } from '../../types/api';
import { formatNumber, formatShare } from '../../utils/numbers';
import { describeFaultCounts } from '../../utils/statusCounts';
import { joinDetails } from '../../utils/text';
import { ProjectEnergyToday } from '../energy/ProjectEnergyToday';
import { STATUS_DISPLAY_ORDER } from '../equipment/StatusBadge';
import { Card, Column, IconTile, Row, SegmentBar, Text } from '../ui';

interface Props {
  project: ProjectSummary;
  onPress: () => void;
}

export function ProjectCard({ project, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { statusCounts } = project;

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
                {joinDetails(t('portfolio.online'), describeFaultCounts(statusCounts))}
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
