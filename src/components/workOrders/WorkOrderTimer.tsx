import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OverdueBadge, STATE_APPEARANCES } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import { colors, radius, spacing, tones } from '../../theme';
import type { WorkOrderDetail } from '../../types/api';
import { formatDueTime } from '../../utils/dueDates';
import { formatDateTime, MINUTE_MS, SECOND_MS } from '../../utils/time';
import { getWorkedSec, isOverdue } from '../../utils/workOrders';
import { formatTimer } from '../../utils/workOrderText';
import { Column, Figure, Row, Text } from '../ui';

/** An order's state, worked time and due time, and why it was paused or cancelled. */
export function WorkOrderTimer({ workOrder }: { workOrder: WorkOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const {
    state,
    finishedAt,
    timeZone,
    timeline: [lastEvent],
  } = workOrder;
  const isRunning = state === 'in_progress';
  const now = useNow(isRunning ? SECOND_MS : MINUTE_MS);
  const workedSec = getWorkedSec(workOrder, now);
  const showsTimer = isRunning || workedSec > 0;
  const { foreground, background } = tones[STATE_APPEARANCES[state].tone];
  const reason = lastEvent?.kind === state ? lastEvent.note : null;

  return (
    <Column
      gap="xs"
      style={[styles.panel, { backgroundColor: isRunning ? colors.surfaceSelected : background }]}
    >
      <Row justify="space-between">
        <Column gap="none">
          <Text variant={showsTimer ? 'detailStrong' : 'bodyStrong'} color={foreground}>
            {t(`workOrders.state.${state}`)}
          </Text>
          {showsTimer && (
            <Figure
              value={formatTimer(workedSec)}
              color={isRunning ? colors.primaryDark : foreground}
            />
          )}
        </Column>
        <Column gap="xs" align="flex-end" grow>
          {isOverdue(workOrder, now) && <OverdueBadge />}
          <Text variant="detail" color={colors.textOnTint} align="right">
            {finishedAt ? formatDateTime(finishedAt, timeZone) : formatDueTime(workOrder)}
          </Text>
        </Column>
      </Row>
      {reason !== null && <Text color={foreground}>{reason}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radius.control },
});
