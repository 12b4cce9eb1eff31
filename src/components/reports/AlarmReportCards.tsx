import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, tones } from '../../theme';
import { Severity, type AlarmStatistics } from '../../types/api';
import { formatNumber, sumBy } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import {
  BarRow,
  Card,
  Chevron,
  IconTile,
  Legend,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Swatch,
  Text,
} from '../ui';

const SEVERITIES = Object.values(Severity);

export function AlarmsBySystemCard({ systems }: Pick<AlarmStatistics, 'systems'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('reports.bySystem')} />
      {systems.length === 0 ? (
        <Text color={colors.textSecondary}>{t('reports.noAlarms')}</Text>
      ) : (
        <>
          <View>
            {systems.map((system) => (
              <BarRow
                key={system.systemType}
                icon={SYSTEM_ICONS[system.systemType]}
                label={t(`equipment.systems.${system.systemType}`)}
                valueText={formatNumber(system.total)}
                accessibilityLabel={joinDetails(
                  t(`equipment.systems.${system.systemType}`),
                  ...SEVERITIES.map(
                    (severity) => `${t(`equipment.status.${severity}`)} ${system[severity]}`,
                  ),
                )}
                segments={SEVERITIES.map((severity) => ({
                  weight: system[severity],
                  color: tones[severity].indicator,
                }))}
                maxWeight={systems[0]?.total ?? 0}
              />
            ))}
          </View>
          <Legend
            items={SEVERITIES.map((severity) => ({
              label: `${t(`equipment.status.${severity}`)} ${formatNumber(sumBy(systems, (system) => system[severity]))}`,
              marker: <Swatch color={tones[severity].indicator} />,
            }))}
          />
        </>
      )}
    </Card>
  );
}

export function TopEquipmentCard({
  topEquipment,
}: Pick<AlarmStatistics, 'topEquipment'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (topEquipment.length === 0) return null;
  return (
    <ListCard title={t('reports.topEquipment')}>
      {topEquipment.map(({ equipmentId, code, name, systemType, isDeleted, occurrenceCount }) => (
        <ListRow
          key={equipmentId}
          leading={<IconTile icon={SYSTEM_ICONS[systemType]} />}
          title={isDeleted ? t('energy.deletedName', { name }) : name}
          subtitle={joinDetails(code, t(`equipment.systems.${systemType}`))}
          trailing={
            <Row gap="sm">
              <Text variant="detailStrong" isTabular>
                {t('reports.occurrenceCount', { count: occurrenceCount })}
              </Text>
              {!isDeleted && <Chevron />}
            </Row>
          }
          onPress={
            isDeleted ? undefined : () => navigation.navigate('EquipmentDetail', { equipmentId })
          }
        />
      ))}
    </ListCard>
  );
}
