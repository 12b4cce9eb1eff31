import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { useMyAgenda } from '../../hooks/workOrders/useMyAgenda';
import { getErrorText } from '../../utils/errors';
import { MINUTE_MS } from '../../utils/time';
import { isOverdue } from '../../utils/workOrders';
import { formatWorkCounts } from '../../utils/workOrderText';
import { Card, Chevron, Column, IconTile, Row, Skeleton, Text } from '../ui';

export function MyWorkCard(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const now = useNow(MINUTE_MS);
  const { data: agenda, error } = useMyAgenda();
  const { runningOrders = [], nextItems = [] } = agenda ?? {};
  const overdueCount =
    runningOrders.filter((order) => isOverdue(order, now)).length +
    nextItems.filter(({ type, record }) =>
      type === 'round' ? record.state === 'overdue' : isOverdue(record, now),
    ).length;
  const summary = agenda ? formatWorkCounts(agenda) : error && getErrorText(error);

  return (
    <Card onPress={() => openTab('MyWork')}>
      <Row>
        <IconTile icon="home" size="medium" />
        <Column gap="none" grow>
          <Row gap="sm" rowGap="none" wrap>
            <Text variant="subheading">{t('common.destinations.MyWork')}</Text>
            {overdueCount > 0 && <OverdueBadge count={overdueCount} />}
          </Row>
          {summary ? <Text variant="detail">{summary}</Text> : <Skeleton height={18} />}
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
