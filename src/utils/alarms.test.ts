import { applyAlarmActions, applyGroupActions, explainLikelySource } from './alarms';
import { buildAlarm } from '../../test/factories/core';
import { buildAction } from '../../test/factories/workOrders';
import type { AlarmGroup } from '../types/api';

test.each([
  ['alarm-1', true, 'resolved'],
  ['alarm-1', false, 'active'],
  ['alarm-2', true, 'active'],
])(
  'a completion for %s with resolveAlarm %s leaves alarm-1 %s',
  (alarmId, resolveAlarm, expectedState) => {
    const completion = buildAction('completeWorkOrder', {
      path: { id: 'order-1' },
      body: { note: 'Cleaned', resolveAlarm },
      display: { alarmId },
    });
    expect(applyAlarmActions(buildAlarm(), [completion]).state).toBe(expectedState);
  },
);

test.each([
  [['alarm-1', 'alarm-2'], 0],
  [['alarm-3'], 2],
])('acknowledging %j leaves %i alarms of a group unacknowledged', (alarmIds, expectedCount) => {
  const group = { alarmIds: ['alarm-1', 'alarm-2'], unacknowledgedCount: 2 } as AlarmGroup;
  const action = {
    ...buildAction('acknowledgeAlarms', { body: { alarmIds } }),
    recordIds: alarmIds,
  };
  expect(applyGroupActions(group, [action]).unacknowledgedCount).toBe(expectedCount);
});

test.each([
  [0, /^These alarms started at the same moment/],
  [30, /^Pump 2 is the likely source/],
])('unlinked alarms that span %i s are explained as %s', (spanSec, expectedPattern) => {
  const suppliedEquipmentNames: string[] = [];
  const group = {
    spanSec,
    sourceEquipmentName: 'Pump 2',
    suppliedEquipmentNames,
    suppliedEquipmentCount: 0,
  };
  expect(explainLikelySource(group as AlarmGroup)).toMatch(expectedPattern);
});
