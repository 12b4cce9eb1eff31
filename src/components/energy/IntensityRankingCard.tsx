import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCollapsedList } from '../../hooks/energy/useCollapsedList';
import { useIntensityRanking } from '../../hooks/energy/useEnergy';
import type { EnergySelection } from '../../hooks/energy/useEnergySelection';
import { setProjectFilter } from '../../stores/projectFilterStore';
import { colors } from '../../theme';
import { formatQuantityWithUnit, INTENSITY_UNIT } from '../../utils/energyFormats';
import { BarRow, Button, Card, QueryView, SectionHeader, Skeleton, Text } from '../ui';

export function IntensityRankingCard({ selection }: { selection: EnergySelection }): ReactNode {
  const { t } = useTranslation();
  const query = useIntensityRanking(selection.period);
  const { visibleItems, toggle } = useCollapsedList(query.data?.projects ?? []);

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('energy.ranking')} />
      <QueryView query={query} skeleton={<Skeleton rowCount={3} />}>
        {(ranking) => (
          <>
            <View>
              {visibleItems.map(({ projectId, name, intensity }) => (
                <BarRow
                  key={projectId}
                  label={name}
                  valueText={formatQuantityWithUnit(intensity, INTENSITY_UNIT)}
                  segments={[
                    {
                      weight: intensity ?? 0,
                      color:
                        projectId === selection.projectId ? colors.primary : colors.borderStrong,
                    },
                  ]}
                  maxWeight={ranking.projects[0]?.intensity ?? 0}
                  onPress={() => setProjectFilter(projectId)}
                />
              ))}
              {toggle && <Button variant="link" {...toggle} />}
            </View>
            <Text variant="detail">
              {t('energy.overallIntensity', {
                intensity: formatQuantityWithUnit(ranking.intensity, INTENSITY_UNIT),
              })}
            </Text>
          </>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
