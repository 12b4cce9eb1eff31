import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Figure } from './Figure';
import { Column, Row } from './Flex';
import { Chevron } from './ListRow';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { useLayout } from '../../hooks/common/useLayout';
import { NO_VALUE } from '../../utils/numbers';

const SKELETON_TILE_COUNT = 4;
const MAX_PORTRAIT_ROW_TILE_COUNT = 3;
const STATISTIC_HEIGHT = 70;

export interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  color?: string;
  detail?: string;
}

export function Statistic({ label, value, unit, color, detail }: StatisticProps): ReactNode {
  const visibleUnit = value === NO_VALUE ? undefined : unit;
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, value, visibleUnit, detail].filter(Boolean).join(' ')}
      gap="none"
    >
      <Text variant="detail">{label}</Text>
      <Figure value={value} unit={visibleUnit} color={color} />
      {detail !== undefined && <Text variant="detail">{detail}</Text>}
    </Column>
  );
}

/** The headline figures of a screen. Without `items` it shows their skeleton. */
export function StatisticTiles({ items }: { items: StatisticProps[] | undefined }): ReactNode {
  const { isTablet, isWide } = useLayout();
  const tiles = items ?? Array.from({ length: SKELETON_TILE_COUNT }, () => undefined);
  const fitsOneRow = isWide || (isTablet && tiles.length <= MAX_PORTRAIT_ROW_TILE_COUNT);
  return (
    <Row gap={isTablet ? 'lg' : 'md'} align="stretch" wrap>
      {tiles.map((item, index) => (
        <Card key={index} style={fitsOneRow ? styles.equalShare : styles.half}>
          {item ? <Statistic {...item} /> : <Skeleton height={STATISTIC_HEIGHT} />}
        </Card>
      ))}
    </Row>
  );
}

/** Related figures side by side in one card. */
export function StatisticCard({
  items,
  onPress,
}: {
  items: StatisticProps[] | undefined;
  onPress?: () => void;
}): ReactNode {
  if (!items)
    return (
      <Card>
        <Skeleton height={STATISTIC_HEIGHT} />
      </Card>
    );
  return (
    <Card onPress={onPress}>
      <Row gap="xs">
        <Row gap="lg" align="flex-start" grow wrap>
          {items.map((item, index) => (
            <Column key={item.label} style={index === 0 ? styles.firstFigure : styles.nextFigure}>
              <Statistic {...item} />
            </Column>
          ))}
        </Row>
        {onPress && <Chevron />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  firstFigure: { minWidth: '46%', flexShrink: 1 },
  nextFigure: { flexGrow: 1, flexBasis: '35%' },
  equalShare: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
});
