import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import type { EquipmentStatus, StatusCounts } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { STATUS_DISPLAY_ORDER } from '../equipment/StatusBadge';
import { Card, Chevron, Column, Figure, IconTile, Row, Text, TONE_ICONS } from '../ui';

interface Props {
  counts: StatusCounts;
  onOpenStatus: (status: EquipmentStatus) => void;
}

export function StatusTiles({ counts, onOpenStatus }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
  return (
    <Row gap={isTablet ? 'lg' : 'md'} align="stretch" wrap>
      {STATUS_DISPLAY_ORDER.map((status) => (
        <Card
          key={status}
          onPress={() => onOpenStatus(status)}
          style={isTablet ? styles.quarter : styles.half}
        >
          <Row>
            <IconTile icon={TONE_ICONS[status]} tone={status} size="medium" />
            <Column gap="none" grow>
              <Figure value={formatNumber(counts[status])} />
              <Text variant="detail">{t(`equipment.status.${status}`)}</Text>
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
