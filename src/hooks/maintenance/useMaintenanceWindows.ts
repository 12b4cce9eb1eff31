import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { listMaintenanceWindowsOptions } from '../../services/api';
import type { EquipmentRead } from '../../types/api';
import {
  applyWindowActions,
  getWindowEnd,
  type LocalWindow,
  type WindowValues,
} from '../../utils/maintenanceWindows';
import { getServerTime } from '../../utils/serverClock';
import { MINUTE_MS } from '../../utils/time';
import { useNow } from '../common/useNow';
import { useTimeZone } from '../projects/useProjects';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';

interface WindowActions {
  startWindow: (values: WindowValues) => Promise<void>;
  endWindow: (windowId: string, targetName: string) => Promise<void>;
}

/** Returns the current windows of `equipment` and of its building. */
export function useCurrentWindows(equipment: EquipmentRead): LocalWindow[] {
  const now = useNow(MINUTE_MS);
  const { data, dataUpdatedAt } = useQuery(
    listMaintenanceWindowsOptions({ query: { equipmentId: equipment.id, isCurrent: true } }),
  );
  const actions = useUnreflectedActions(dataUpdatedAt).filter(
    // Without data, a sent action says nothing: someone else may have ended its window since.
    ({ status }) => data !== undefined || status === 'pending',
  );
  // Offline, no event announces that a window has expired.
  return applyWindowActions(data?.items ?? [], actions, equipment).filter(
    ({ endsAt }) => Date.parse(endsAt) > now,
  );
}

export function useWindowActions(equipment: EquipmentRead): WindowActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  const timeZone = useTimeZone(equipment.projectId);

  return {
    async startWindow(values) {
      const { isWholeBuilding, note } = values;
      const id = randomUUID();
      const endsAt = new Date(getWindowEnd(values, timeZone, getServerTime())).toISOString();
      const target = isWholeBuilding
        ? { buildingId: equipment.buildingId }
        : { equipmentId: equipment.id };
      await submitAction(
        {
          kind: 'createMaintenanceWindow',
          payload: { body: { id, ...target, endsAt, note } },
          subject: isWholeBuilding ? equipment.buildingName : equipment.name,
          recordIds: [id],
        },
        t('maintenance.windows.started'),
      );
    },
    async endWindow(id, subject) {
      await submitAction(
        { kind: 'endMaintenanceWindow', payload: { path: { id } }, subject, recordIds: [id] },
        t('maintenance.windows.ended'),
      );
    },
  };
}
