import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EarlyWarningTags } from './EarlyWarningTags';
import { WARNING_ICONS } from './warningIcons';
import { useLayout } from '../../hooks/common/useLayout';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useEquipmentWatch } from '../../hooks/equipment/useEquipmentWatch';
import { useProject, useTimeZone } from '../../hooks/projects/useProjects';
import { colors, radius, spacing } from '../../theme';
import {
  formatWarningSentence,
  getWarningPeriod,
  listWarningFigures,
  type LocalEarlyWarning,
} from '../../utils/earlyWarnings';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { EquipmentSummary } from '../equipment/EquipmentSummary';
import { TrendChart } from '../equipment/TrendChart';
import { Badge, Column, Notice, Row, Text } from '../ui';

export function EarlyWarningDetails({ warning }: { warning: LocalEarlyWarning }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isWide } = useLayout();
  const { projectId, pointId, equipment, kind } = warning;
  const project = useProject(projectId);
  const timeZone = useTimeZone(projectId);
  const point = useEquipment(equipment.id).data?.points.find(({ id }) => id === pointId);
  useEquipmentWatch(equipment.id);

  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row gap="sm" wrap>
          <Badge tone="info" icon={WARNING_ICONS[kind]} label={t('earlyWarnings.warning')} />
          <EarlyWarningTags warning={warning} />
        </Row>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {formatWarningSentence(warning)}
          </Text>
          <Text color={colors.textSecondary}>
            {joinDetails(
              project?.name,
              t('earlyWarnings.asOfTime', { time: formatRecentTime(warning.detectedAt, timeZone) }),
            )}
          </Text>
        </Column>
      </Column>
      <EquipmentSummary
        equipment={equipment}
        onPress={() =>
          navigation.navigate('EquipmentDetail', { equipmentId: equipment.id, pointId })
        }
      />
      <Row wrap style={styles.figures}>
        {listWarningFigures(warning, timeZone).map(({ label, value }) => (
          <Column key={label} gap="none" style={styles.figure}>
            <Text variant="detail" color={colors.textOnTint}>
              {label}
            </Text>
            <Text variant="subheading" isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {point && (
        <TrendChart
          point={point}
          range="7d"
          height={isTablet && !isWide ? 480 : 170}
          warningPeriods={[getWarningPeriod(warning)]}
        />
      )}
      {warning.endedAt === null && (
        <Notice
          message={t(kind === 'frozen' ? 'earlyWarnings.frozenHint' : 'earlyWarnings.hint')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1 },
});
