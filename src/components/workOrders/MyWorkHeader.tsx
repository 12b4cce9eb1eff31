import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import { useProjects, useTimeZone } from '../../hooks/projects/useProjects';
import { useQueuedActions } from '../../hooks/queue/useQueue';
import { useProfile } from '../../hooks/session/useProfile';
import type { MyAgenda } from '../../hooks/workOrders/useMyAgenda';
import { useWorkOrderConflicts } from '../../hooks/workOrders/useWorkOrderConflicts';
import { colors, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatGreeting, MINUTE_MS } from '../../utils/time';
import { listRejectedActionIds } from '../../utils/workOrderConflicts';
import { EquipmentScanButton } from '../scan/EquipmentScanButton';
import { Column, Figure, Gradient, Row, Text } from '../ui';

export function MyWorkHeader({ agenda }: { agenda: MyAgenda | undefined }): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { name } = useProfile();
  const projects = useProjects().data ?? [];
  const greeting = formatGreeting(useNow(MINUTE_MS), useTimeZone());
  const rejectedIds = listRejectedActionIds(useWorkOrderConflicts());
  const pendingCount = useQueuedActions().filter(
    ({ id, status }) => status === 'pending' && !rejectedIds.includes(id),
  ).length;

  return (
    <Gradient style={[styles.header, { padding: gutter, paddingTop: insets.top + gutter }]}>
      {isFocused && <StatusBar style="light" />}
      <Row>
        <Column gap="none" grow>
          <Text variant="detail" color={colors.textInverse} numberOfLines={1}>
            {joinDetails(greeting, projects.length === 1 ? projects[0]?.name : name)}
          </Text>
          <Text variant="title" role="heading" color={colors.textInverse}>
            {t('common.destinations.MyWork')}
          </Text>
        </Column>
        <EquipmentScanButton variant="inverse" />
      </Row>
      <Row align="flex-start" style={styles.totals}>
        <HeaderCount label={t('common.destinations.WorkOrders')} count={agenda?.orderCount} />
        <HeaderCount label={t('workOrders.myWork.rounds')} count={agenda?.roundCount} />
        <HeaderCount label={t('workOrders.myWork.waitingToSend')} count={pendingCount} />
      </Row>
    </Gradient>
  );
}

function HeaderCount({ label, count }: { label: string; count: number | undefined }): ReactNode {
  const value = formatNumber(count);
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} gap="none" grow>
      <Figure value={value} color={colors.textInverse} />
      <Text variant="detail" color={colors.textInverse}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  totals: { maxWidth: sizes.dialog },
});
