import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BuildingSection } from './BuildingSection';
import { DrawingCard } from './DrawingCard';
import { PlanCanvas } from './PlanCanvas';
import { useLayout } from '../../hooks/common/useLayout';
import { useFaultLocation } from '../../hooks/location/useFaultLocation';
import { usePositionedEquipment } from '../../hooks/location/useFloorData';
import { colors, radius, spacing } from '../../theme';
import type { EquipmentReference } from '../../types/api';
import { getPreviewViewport } from '../../utils/floorPlanGeometry';
import { formatFloor, formatLocation, joinDetails } from '../../utils/text';
import { Chevron, Column, IconTile, Row, SectionHeader, Skeleton, Text, Touchable } from '../ui';

const PLAN_HEIGHT = 200;
// Beside the alarm list, this height fits above the buttons.
const WIDE_PLAN_HEIGHT = 168;
const SECTION_SIZE = { width: 88, height: 88 };

export function FaultLocationPreview({
  equipment: reference,
}: {
  equipment: EquipmentReference;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planHeight = useLayout().isWide ? WIDE_PLAN_HEIGHT : PLAN_HEIGHT;
  const equipment = usePositionedEquipment(reference.id).data ?? reference;
  const { building, plan, tone, pin, dots } = useFaultLocation(equipment);
  const { id: equipmentId, floor, room } = equipment;

  const content =
    plan && pin ? (
      <View style={{ height: planHeight }}>
        <DrawingCard>
          {(view) => {
            const viewport = getPreviewViewport({ plan, view }, pin.position);
            return <PlanCanvas {...{ plan, pin, dots, view, viewport }} maxZoom={viewport.zoom} />;
          }}
        </DrawingCard>
        <View style={styles.expandIcon}>
          <IconTile icon="expand" />
        </View>
      </View>
    ) : (
      <Row gap="none" style={styles.summary}>
        {building.data && (
          <BuildingSection building={building.data} floor={floor} tone={tone} size={SECTION_SIZE} />
        )}
        <Column gap="none" grow style={styles.summaryText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {joinDetails(formatFloor(floor), room)}
          </Text>
          {building.data && (
            <Text variant="detail" numberOfLines={2}>
              {t(plan ? 'location.notPlaced' : 'location.noPlan')}
            </Text>
          )}
        </Column>
        <Chevron />
      </Row>
    );

  return (
    <Column gap="sm">
      <SectionHeader title={t('location.title')} />
      {building.data || building.error ? (
        <Touchable
          aria-label={joinDetails(t('location.title'), formatLocation(equipment))}
          onPress={() => navigation.navigate('FaultLocation', { equipmentId })}
        >
          {content}
        </Touchable>
      ) : (
        <Skeleton height={pin ? planHeight : SECTION_SIZE.height} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  expandIcon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  summary: {
    overflow: 'hidden',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  summaryText: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
