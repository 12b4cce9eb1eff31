import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/projects/useProjects';
import { useThresholdChanges } from '../../hooks/setup/usePoints';
import { colors } from '../../theme';
import type { PointRead, ThresholdChangeRead } from '../../types/api';
import { describeThresholdChange } from '../../utils/thresholdForm';
import { formatDateTime } from '../../utils/time';
import {
  Button,
  Card,
  QueryView,
  SectionHeader,
  Skeleton,
  Text,
  Timeline,
  type TimelineEntry,
} from '../ui';

export function ThresholdHistoryCard({ point }: { point: PointRead }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(point.projectId);
  const list = useThresholdChanges(point.id);

  const buildEntry = (change: ThresholdChangeRead): TimelineEntry => ({
    key: change.id,
    title: change.actor?.name ?? t('setup.thresholds.importActor'),
    detail: describeThresholdChange(change, point).join('\n'),
    time: formatDateTime(change.createdAt, timeZone),
  });

  return (
    <Card>
      <SectionHeader title={t('setup.thresholds.history')} />
      <QueryView query={list} skeleton={<Skeleton rowCount={1} />}>
        {(changes) =>
          changes.length > 0 ? (
            <Timeline entries={changes.map(buildEntry)} />
          ) : (
            <Text color={colors.textSecondary}>{t('setup.thresholds.noHistory')}</Text>
          )
        }
      </QueryView>
      {list.isFetchingNextPage && <Skeleton rowCount={1} />}
      {list.loadNextPage && (
        <Button
          variant="link"
          label={t('setup.thresholds.showOlder')}
          onPress={list.loadNextPage}
        />
      )}
    </Card>
  );
}
