import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, tones } from '../../theme';
import type { WorkOrderCounts } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { Column, Row, SegmentBar, Text } from '../ui';

// An order can be both in progress and overdue, so the counts cannot be stacked in one bar.
const BARS = [
  { name: 'openCount', barColor: colors.primary, textColor: colors.text },
  { name: 'inProgressCount', barColor: tones.normal.indicator, textColor: colors.text },
  { name: 'overdueCount', barColor: tones.warning.indicator, textColor: tones.warning.foreground },
] as const;

interface Props {
  counts: WorkOrderCounts;
  /** The count of a full bar. Rows that share it can be compared. */
  maxCount: number;
}

export function WorkloadBars({ counts, maxCount }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="lg" align="flex-end">
      {BARS.map(({ name, barColor, textColor }) => (
        <Column key={name} gap="xs" grow>
          <Row gap="xs" rowGap="none" align="baseline" wrap>
            <Text
              variant="subheading"
              color={counts[name] > 0 ? textColor : colors.textSecondary}
              isTabular
            >
              {formatNumber(counts[name])}
            </Text>
            <Text variant="detail">{t(`staff.workload.${name}`)}</Text>
          </Row>
          <SegmentBar
            segments={[
              { weight: counts[name], color: barColor },
              { weight: Math.max(maxCount, 1) - counts[name], color: colors.surfaceMuted },
            ]}
          />
        </Column>
      ))}
    </Row>
  );
}
