import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import type { EquipmentFilters } from '../../hooks/equipment/useEquipment';
import { spacing } from '../../theme';
import type { BuildingSummary, StatusCounts } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { describeFaultCounts, listFaultStatuses } from '../../utils/statusCounts';
import { joinDetails } from '../../utils/text';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import { Badge, Icon, ListCard, Row, Text, TONE_ICONS, Touchable, type IconName } from '../ui';

interface Props {
  buildings: readonly BuildingSummary[];
  onOpenEquipment: (filters: EquipmentFilters) => void;
}

export function BuildingTree({ buildings, onOpenEquipment }: Props): ReactNode {
  const { t } = useTranslation();
  // In a single column, an expanded building would push the latest alarms out of view.
  const startsExpanded = useLayout().isWide || buildings.length === 1;
  const [expandedId, setExpandedId] = useState(startsExpanded ? buildings[0]?.id : undefined);

  return (
    <ListCard
      title={t('portfolio.dashboard.tree')}
      action={{ label: t('portfolio.dashboard.allEquipment'), onPress: () => onOpenEquipment({}) }}
      emptyText={t('portfolio.dashboard.noBuildings')}
      style={styles.card}
    >
      {buildings.flatMap(({ id, name, statusCounts, systems }) => {
        const isExpanded = id === expandedId;
        return [
          <TreeRow
            key={id}
            icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
            label={name}
            counts={statusCounts}
            isExpanded={isExpanded}
            onPress={() => setExpandedId(isExpanded ? undefined : id)}
          />,
          ...(isExpanded ? systems : []).map(({ systemType, statusCounts: systemCounts }) => (
            <TreeRow
              key={`${id}/${systemType}`}
              icon={`${SYSTEM_ICONS[systemType]}-outline`}
              label={t(`equipment.systems.${systemType}`)}
              counts={systemCounts}
              onPress={() => onOpenEquipment({ buildingId: id, systemType })}
            />
          )),
        ];
      })}
    </ListCard>
  );
}

interface TreeRowProps {
  icon: IconName;
  label: string;
  counts: StatusCounts;
  /** Defined for a building, and undefined for a system. */
  isExpanded?: boolean;
  onPress: () => void;
}

function TreeRow({ icon, label, counts, isExpanded, onPress }: TreeRowProps): ReactNode {
  const { t } = useTranslation();
  const isSystem = isExpanded === undefined;
  const faultStatuses = listFaultStatuses(counts);
  const total = formatNumber(counts.total);

  return (
    <Touchable
      aria-expanded={isExpanded}
      aria-label={joinDetails(
        label,
        t('portfolio.equipmentCount', { total }),
        describeFaultCounts(counts),
      )}
      onPress={onPress}
      style={[styles.row, isSystem && styles.systemRow]}
    >
      <Icon name={icon} size={18} />
      <Row gap="sm" rowGap="xs" grow wrap>
        <Text variant={isSystem ? 'body' : 'bodyStrong'} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {!isExpanded && faultStatuses.length > 0 && (
          <Row gap="sm" rowGap="xs" wrap style={styles.badges}>
            {faultStatuses.map((status) => (
              <Badge
                key={status}
                tone={status}
                icon={TONE_ICONS[status]}
                label={formatNumber(counts[status])}
              />
            ))}
          </Row>
        )}
      </Row>
      <Text variant="detail" align="right" isTabular style={styles.total}>
        {total}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  systemRow: { paddingLeft: 42 },
  label: { flexGrow: 1 },
  badges: { flexShrink: 1 },
  total: { minWidth: spacing.xl, flexShrink: 0 },
});
