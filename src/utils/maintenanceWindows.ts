import { convertToInstant, DAY_MS, HOUR_MS } from './time';
import { longTextRule, yup } from './validation';
import { i18n } from '../i18n';
import { getServerTime } from './serverClock';
import type { EquipmentRead, MaintenanceWindowCreate, StaffReference } from '../types/api';
import type { PendingAction } from '../types/queue';

/** A window from the server, or one that is still in the queue. */
export type LocalWindow = MaintenanceWindowCreate & {
  id: string;
  creator?: StaffReference;
  isPending?: boolean;
};

export interface WindowValues {
  isWholeBuilding: boolean;
  /** Null selects `endDate` and `endTime`. */
  durationHours: number | null;
  endDate: string;
  endTime: string;
  note: string;
}

const MAX_DURATION_MS = 90 * DAY_MS;

/** Returns the end of a window that starts at `now`. Both are in Unix milliseconds. */
export function getWindowEnd(
  { durationHours, endDate, endTime }: WindowValues,
  timeZone: string,
  now: number,
): number {
  return durationHours === null
    ? Date.parse(convertToInstant(endDate, endTime, timeZone))
    : now + durationHours * HOUR_MS;
}

export function createWindowSchema(timeZone: string): yup.ObjectSchema<WindowValues> {
  function getDurationMs({ parent }: yup.TestContext): number {
    const now = getServerTime();
    return getWindowEnd(parent as WindowValues, timeZone, now) - now;
  }

  return yup.object({
    isWholeBuilding: yup.boolean().required(),
    durationHours: yup.number().nullable().defined(),
    endDate: yup
      .string()
      .required()
      .test(
        'maxDuration',
        () => i18n.t('errors.window_too_long'),
        (_endDate, context) => getDurationMs(context) <= MAX_DURATION_MS,
      ),
    endTime: yup
      .string()
      .required()
      .test(
        'minDuration',
        () => i18n.t('errors.window_end_in_past'),
        (_endTime, context) => getDurationMs(context) > 0,
      ),
    note: longTextRule,
  });
}

export function applyWindowActions(
  windows: readonly LocalWindow[],
  actions: readonly PendingAction[],
  equipment: Pick<EquipmentRead, 'id' | 'buildingId'>,
): readonly LocalWindow[] {
  return actions.reduce((result, action) => {
    if (action.kind === 'endMaintenanceWindow')
      return result.filter(({ id }) => id !== action.payload.path.id);
    if (action.kind !== 'createMaintenanceWindow') return result;

    const { id, ...values } = action.payload.body;
    const coversEquipment =
      values.equipmentId === equipment.id || values.buildingId === equipment.buildingId;
    if (!id || !coversEquipment || result.some((window) => window.id === id)) return result;
    return [{ ...values, id, isPending: action.status === 'pending' }, ...result];
  }, windows);
}
