import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Placement } from '../../hooks/location/usePlacement';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import type { EquipmentRead } from '../../types/api';
import { findNextUnplaced, getPlanPosition } from '../../utils/floorPlans';
import { Button, Column, Row, Text } from '../ui';

interface Props {
  equipment: readonly EquipmentRead[];
  placement: Placement;
}

/** Says what the next tap on the plan does, or how much of the floor's equipment is placed. */
export function PlacementBar({ equipment, placement }: Props): ReactNode {
  const { t } = useTranslation();
  const { selectedEquipment, selectEquipment, undoChange } = placement;
  const nextEquipment = findNextUnplaced(equipment);
  const undoButton = undoChange && (
    <Button
      variant={selectedEquipment ? 'inverse' : 'secondary'}
      icon="arrow-undo"
      isIconOnly
      label={t('location.placement.undo')}
      onPress={undoChange}
    />
  );

  if (selectedEquipment) {
    const isPlaced = getPlanPosition(selectedEquipment) !== undefined;
    return (
      <Row gap="sm" style={[styles.bar, styles.activeBar]}>
        <Column gap="none" grow aria-live="polite">
          <Text variant="detail" color={colors.textInverse}>
            {t(isPlaced ? 'location.placement.tapToMove' : 'location.placement.tapToPlace')}
          </Text>
          <Text variant="bodyStrong" color={colors.textInverse} numberOfLines={2}>
            {selectedEquipment.name}
          </Text>
        </Column>
        {undoButton}
        <Button
          variant="inverse"
          label={t('common.done')}
          onPress={() => selectEquipment(undefined)}
        />
      </Row>
    );
  }
  return (
    <Row gap="sm" style={styles.bar}>
      <Column gap="none" grow aria-live="polite">
        <Text variant="bodyStrong">
          {t('location.placement.progress', {
            placed: equipment.filter(getPlanPosition).length,
            total: equipment.length,
          })}
        </Text>
        {!nextEquipment && (
          <Text variant="detail" color={colors.textOnTint}>
            {t('location.placement.moveHint')}
          </Text>
        )}
      </Column>
      {undoButton}
      {nextEquipment && (
        <Button
          label={t('location.placement.start')}
          onPress={() => selectEquipment(nextEquipment.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: tones.info.background,
  },
  activeBar: { backgroundColor: colors.primaryDark },
});
