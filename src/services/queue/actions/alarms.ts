import type { CountReductions } from '../../../utils/alarmActions';
import { acknowledgeAlarms, resolveAlarm, resolveAlarms } from '../../api';
import { defineAction, type ActionDefinition } from '../actionDefinition';

/** Adds what the counts need while the action is queued to its payload. It is not sent. */
function addCountReductions<Payload, Result>(
  definition: ActionDefinition<Payload, Result>,
): ActionDefinition<Payload & { countReductions: CountReductions }, Result> {
  return definition;
}

export const alarmActions = {
  acknowledgeAlarms: addCountReductions(
    defineAction(acknowledgeAlarms, 'alarms.actions.acknowledge'),
  ),
  resolveAlarm: addCountReductions(defineAction(resolveAlarm, 'alarms.actions.resolve')),
  resolveAlarms: addCountReductions(defineAction(resolveAlarms, 'alarms.actions.resolve')),
};
