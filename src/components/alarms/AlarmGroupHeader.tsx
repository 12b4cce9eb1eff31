import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../theme';
import type { ListedGroup } from '../../utils/alarmListRows';
import { isRecovered } from '../../utils/alarms';
import { formatDuration, MINUTE_MS } from '../../utils/time';
import { Button, Column, Icon, Row, Text, TONE_ICONS, type ButtonProps } from '../ui';

interface Props {
  group: ListedGroup;
  action: ButtonProps | undefined;
}

export function AlarmGroupHeader({ group, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { foreground, background } = tones[group.severity];
  const spanMinutes = Math.max(1, Math.ceil(group.spanSec / 60));
  const recoveredCount = group.alarms.filter(isRecovered).length;

  return (
    <Row gap="sm" style={[styles.header, { backgroundColor: background }]}>
      <Icon name="git-network-outline" color={foreground} />
      <Column gap="none" grow>
        <Text variant="bodyStrong" color={foreground}>
          {t('alarms.group.title')}
        </Text>
        <Text variant="detail" color={foreground}>
          {t('alarms.group.summary', {
            count: group.alarms.length,
            building: group.buildingName,
            duration: formatDuration(spanMinutes * MINUTE_MS),
          })}
        </Text>
        {recoveredCount > 0 && (
          <Row gap="xs">
            <Icon name={TONE_ICONS.normal} size={14} color={tones.normal.foreground} />
            <Text variant="detailStrong" color={tones.normal.foreground}>
              {recoveredCount < group.alarms.length
                ? t('alarms.group.recoveredCount', { count: recoveredCount })
                : t('alarms.group.allRecovered')}
            </Text>
          </Row>
        )}
      </Column>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
