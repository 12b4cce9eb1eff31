import { applyAlarmActions, applyCountActions, computeCountReductions } from './alarmActions';
import { explainLikelySource, formatAlarmPeriod } from './alarms';
import { buildAlarm, buildAlarmGroup } from '../../test/factories/core';
import { buildAction } from '../../test/factories/workOrders';

const COUNTS = { alarm: 5, offline: 5, warning: 5, unacknowledged: 10, total: 15 };
const ALARMS = [
  buildAlarm(),
  buildAlarm({ severity: 'offline', state: 'acknowledged' }),
  buildAlarm({ severity: 'warning', state: 'resolved' }),
  buildAlarm({ projectId: 'project-2' }),
];

function buildResolution(countReductions) {
  return buildAction('resolveAlarms', { body: { alarmIds: [], note: 'Reset' }, countReductions });
}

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
    expect(applyAlarmActions([buildAlarm()], [completion])[0].state).toBe(expectedState);
  },
);

test.each([
  ['acknowledged', undefined, { unacknowledged: 8 }],
  ['resolved', undefined, { alarm: 3, offline: 4, unacknowledged: 8, total: 12 }],
  ['resolved', 'project-2', { alarm: 4, unacknowledged: 9, total: 14 }],
] as const)(
  'alarms queued as %s change the counts of project %s to %j',
  (state, projectId, expectedChanges) => {
    const action = buildResolution(computeCountReductions(ALARMS, state));
    expect(applyCountActions(COUNTS, [action], projectId)).toEqual({
      ...COUNTS,
      ...expectedChanges,
    });
  },
);

test('counts that already include an action do not fall below zero', () => {
  const counts = { alarm: 0, offline: 0, warning: 0, unacknowledged: 0, total: 0 };
  const action = buildResolution(computeCountReductions(ALARMS, 'resolved'));
  expect(applyCountActions(counts, [action], undefined)).toEqual(counts);
});

test.each([
  [0, /^These alarms started at the same moment/],
  [30, /^Pump 2 is the likely source/],
])('unlinked alarms that span %i s are explained as %s', (spanSec, expectedPattern) => {
  expect(explainLikelySource(buildAlarmGroup(['a', 'b'], { spanSec }))).toMatch(expectedPattern);
});

test.each([
  [null, 'Started:\u00a01 Mar 2020 09:00'],
  ['2020-03-01T10:30:00Z', '1 Mar 2020 09:00 – 1 Mar 2020 10:30'],
])('the period of an alarm resolved at %s is "%s"', (resolvedAt, expectedText) => {
  const alarm = buildAlarm({ lastBreachStartedAt: '2020-03-01T09:00:00Z', resolvedAt });
  expect(formatAlarmPeriod(alarm, 'UTC')).toBe(expectedText);
});
