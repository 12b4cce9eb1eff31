import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCollapsedList } from '../../hooks/energy/useCollapsedList';
import type { EnergySelection } from '../../hooks/energy/useEnergySelection';
import { colors } from '../../theme';
import type { MeterConsumption } from '../../types/api';
import { ENERGY_UNITS, formatQuantityWithUnit } from '../../utils/energyFormats';
import { BarRow, Button, Card, SectionHeader, Text } from '../ui';

interface Props {
  selection: EnergySelection;
  meters: readonly MeterConsumption[];
}

export function MeterBreakdownCard({ selection, meters }: Props): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, toggle } = useCollapsedList(meters);
  const maxConsumption = Math.max(...meters.map(({ consumption }) => consumption ?? 0));

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('energy.byMeter')} />
      <View>
        {visibleItems.map(({ pointId, name, depth, consumption, isDeleted }) => {
          const isSelected = pointId === selection.meter?.pointId;
          return (
            <BarRow
              key={pointId}
              label={isDeleted ? t('energy.deletedName', { name }) : name}
              valueText={formatQuantityWithUnit(consumption, ENERGY_UNITS[selection.type])}
              segments={[
                {
                  weight: consumption ?? 0,
                  color: depth > 0 ? colors.primaryLight : colors.primary,
                },
              ]}
              maxWeight={maxConsumption}
              icon={depth > 0 ? 'return-down-forward' : undefined}
              indentLevel={depth - 1}
              isSelected={isSelected}
              onPress={() => selection.selectMeter(isSelected ? undefined : { pointId, name })}
            />
          );
        })}
        {toggle && <Button variant="link" {...toggle} />}
      </View>
      {meters.some(({ depth }) => depth > 0) && (
        <Text variant="detail">{t('energy.subMeterHint')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
