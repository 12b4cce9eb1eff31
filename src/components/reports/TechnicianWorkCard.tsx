import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyReport } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { HOUR_MS, SECOND_MS } from '../../utils/time';
import { Badge, IconTile, ListCard, ListRow } from '../ui';

export function TechnicianWorkCard({ technicians }: Pick<MonthlyReport, 'technicians'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard title={t('reports.technicians')} emptyText={t('reports.noWork')}>
      {technicians.map(({ userId, name, workOrderCount, workedSec, roundCount, lateCount }) => (
        <ListRow
          key={userId}
          leading={<IconTile icon="person" />}
          title={name}
          subtitle={joinDetails(
            t('reports.workOrderCount', { count: workOrderCount }),
            workedSec > 0 &&
              t('reports.workedHours', {
                hours: formatNumber((workedSec * SECOND_MS) / HOUR_MS, 1),
              }),
            t('reports.roundCount', { count: roundCount }),
          )}
          tags={
            lateCount > 0 && (
              <Badge
                tone="warning"
                icon="time"
                label={t('reports.lateCount', { count: lateCount })}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
}
