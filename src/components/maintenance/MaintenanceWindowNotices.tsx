import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentWindows, useWindowActions } from '../../hooks/maintenance/useMaintenanceWindows';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import { colors, radius, spacing, tones } from '../../theme';
import type { EquipmentRead } from '../../types/api';
import type { LocalWindow } from '../../utils/maintenanceWindows';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { PendingBadge } from '../queue/PendingBadge';
import { Button, Column, ConfirmDialog, Icon, Row, Text } from '../ui';

export function MaintenanceWindowNotices({ equipment }: { equipment: EquipmentRead }): ReactNode {
  const { t } = useTranslation();
  const { canManage } = useProfile();
  const timeZone = useTimeZone(equipment.projectId);
  const windows = useCurrentWindows(equipment);
  const { endWindow } = useWindowActions(equipment);
  const [endingWindow, setEndingWindow] = useState<LocalWindow | null>(null);
  const label = t('maintenance.windows.endNow');

  function getTargetName({ buildingId }: LocalWindow): string {
    return buildingId ? equipment.buildingName : equipment.name;
  }

  return (
    <>
      {windows.map((window) => (
        <Row key={window.id} style={styles.notice}>
          <Icon name="build" color={tones.info.foreground} />
          <WindowSummary window={window} targetName={getTargetName(window)} timeZone={timeZone} />
          {canManage && (
            <Button variant="link" label={label} onPress={() => setEndingWindow(window)} />
          )}
        </Row>
      ))}
      {endingWindow && (
        <ConfirmDialog
          title={t('maintenance.windows.endTitle', { name: getTargetName(endingWindow) })}
          message={t('maintenance.windows.endMessage')}
          confirmLabel={label}
          onConfirm={() => endWindow(endingWindow.id, getTargetName(endingWindow))}
          onClose={() => setEndingWindow(null)}
        />
      )}
    </>
  );
}

interface SummaryProps {
  window: LocalWindow;
  targetName: string;
  timeZone: string;
}

function WindowSummary({ window, targetName, timeZone }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { endsAt, note, creator, isPending } = window;
  const details = joinDetails(note, creator?.name);

  return (
    <Column gap="none" grow>
      <Row gap="sm" rowGap="none" wrap>
        <Text variant="bodyStrong">{t('maintenance.windows.title', { name: targetName })}</Text>
        {isPending && <PendingBadge />}
      </Row>
      <Text variant="detail" color={colors.textOnTint}>
        {t('maintenance.windows.status', { time: formatRecentTime(endsAt, timeZone) })}
      </Text>
      {details !== '' && (
        <Text variant="detail" color={colors.textOnTint}>
          {details}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: tones.info.background,
  },
});
