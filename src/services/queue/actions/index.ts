import { alarmActions } from './alarms';
import { earlyWarningActions } from './earlyWarnings';
import { energyActions } from './energy';
import { imageActions } from './images';
import { inspectionActions } from './inspections';
import { locationActions } from './location';
import { maintenanceActions } from './maintenance';
import { reportActions } from './reports';
import { setupActions } from './setup';
import { staffActions } from './staff';
import { workOrderActions } from './workOrders';

/**
 * Every write that goes through the queue. The keys and payloads are stored on devices, so a
 * change to either needs a new format version in `queueStorage`.
 */
export const ACTIONS = {
  ...alarmActions,
  ...imageActions,
  ...earlyWarningActions,
  ...energyActions,
  ...inspectionActions,
  ...locationActions,
  ...maintenanceActions,
  ...reportActions,
  ...setupActions,
  ...staffActions,
  ...workOrderActions,
};

export type ActionKind = keyof typeof ACTIONS;
export type ActionPayload<Kind extends ActionKind> = Parameters<(typeof ACTIONS)[Kind]['send']>[0];
export type ActionResult<Kind extends ActionKind> = Awaited<
  ReturnType<(typeof ACTIONS)[Kind]['send']>
>;
