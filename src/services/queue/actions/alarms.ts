import { acknowledgeAlarms, resolveAlarm, resolveAlarms } from '../../api';
import { defineAction } from '../actionDefinition';

export const alarmActions = {
  acknowledgeAlarms: defineAction(acknowledgeAlarms, 'alarms.actions.acknowledge'),
  resolveAlarm: defineAction(resolveAlarm, 'alarms.actions.resolve'),
  resolveAlarms: defineAction(resolveAlarms, 'alarms.actions.resolve'),
};
