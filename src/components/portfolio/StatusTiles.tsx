import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import type { EquipmentStatus, StatusCounts } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { STATUS_DISPLAY_ORDER, StatusBadge } from '../equipment/StatusBadge';
import { Card, Chevron, Column, Figure, IconTile, Row, Text, TONE_ICONS } from '../ui';

interface Props {
  counts: StatusCounts;
  onOpenStatus: (status: EquipmentStatus) => void;
}

export function StatusTiles({ counts, onOpenStatus }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
  // A narrow tile has no room for both its icon and four digits.
  const showsIcons = isWide || counts.total < 1000;
  return (
    <Row gap={isTablet ? 'lg' : 'md'} align="stretch" wrap>
      {STATUS_DISPLAY_ORDER.map((status) => (
        <Card
          key={status}
          onPress={() => onOpenStatus(status)}
          style={isTablet ? styles.quarter : styles.half}
        >
          <Row>
            {showsIcons && <IconTile icon={TONE_ICONS[status]} tone={status} size="medium" />}
            <Column gap="none" align="flex-start" grow>
              <Figure value={formatNumber(counts[status])} />
              {showsIcons ? (
                <Text variant="detail">{t(`equipment.status.${status}`)}</Text>
              ) : (
                <StatusBadge status={status} />
              )}
            </Column>
            {isWide && <Chevron />}
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quarter: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
});
