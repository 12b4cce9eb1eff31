import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendPlaceholder } from './TrendPlaceholder';
import { TrendPlot } from './TrendPlot';
import { useTrend } from '../../hooks/equipment/useTrend';
import type { PointRead, TrendRange } from '../../types/api';
import { isUncachedOffline } from '../../utils/queries';
import type { TimePeriod } from '../../utils/trend';
import { QueryView, Skeleton } from '../ui';

interface Props {
  /** Its limits are drawn as bands. */
  point: PointRead;
  range?: TrendRange;
  height?: number;
  /** The periods of early warnings, which are shaded. */
  warningPeriods?: readonly TimePeriod[];
}

export function TrendChart({
  point,
  range = '24h',
  height = 190,
  warningPeriods = [],
}: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTrend(point.id, range);
  if (isUncachedOffline(query))
    return <TrendPlaceholder message={t('equipment.trend.notCached')} height={height} />;

  return (
    <QueryView query={query} skeleton={<Skeleton height={height} />}>
      {(trend) => (
        <TrendPlot point={point} trend={trend} height={height} warningPeriods={warningPeriods} />
      )}
    </QueryView>
  );
}
