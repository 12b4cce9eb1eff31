import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentWindows, useWindowActions } from '../../hooks/maintenance/useMaintenanceWindows';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentRead } from '../../types/api';
import type { LocalWindow } from '../../utils/maintenanceWindows';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { ConfirmDialog, Notice } from '../ui';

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

  function describeWindow(window: LocalWindow): string {
    const { endsAt, note, creator, isPending } = window;
    const summary = t('maintenance.windows.notice', {
      name: getTargetName(window),
      time: formatRecentTime(endsAt, timeZone),
    });
    return `${summary}\n${joinDetails(note, creator?.name, isPending && t('queue.toSend'))}`.trim();
  }

  return (
    <>
      {windows.map((window) => (
        <Notice
          key={window.id}
          icon="hammer"
          message={describeWindow(window)}
          action={canManage ? { label, onPress: () => setEndingWindow(window) } : undefined}
        />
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
