import { buildAlarmListRows } from './alarmListRows';
import { buildAlarm, buildAlarmGroup, getPastTime } from '../../test/factories/core';

function listRowKeys(alarmIds: string, group, expandedGroupIds = []) {
  const alarms = [...alarmIds].map((id) => buildAlarm({ id }));
  return buildAlarmListRows(alarms, [group], expandedGroupIds).map(({ key }) => key);
}

test('a group gathers at its first alarm, with the likely source on top', () => {
  const group = buildAlarmGroup(['d', 'b']);
  expect(listRowKeys('abcd', group)).toEqual(['a', 'header/d', 'd', 'b', 'c']);
});

test('the remaining faults of a group come before its recovered alarms', () => {
  const alarms = [buildAlarm({ id: 'a', recoveredAt: getPastTime(0) }), buildAlarm({ id: 'b' })];
  const rows = buildAlarmListRows(alarms, [buildAlarmGroup(['a', 'b'], { spanSec: 0 })], []);
  expect(rows.map(({ key }) => key)).toEqual(['header/a', 'b', 'a']);
});

test.each([
  [[], 'expander/a'],
  [['a'], 'f'],
])('a large group with expanded ids %j ends in %s', (expandedGroupIds, expectedKey) => {
  expect(listRowKeys('abcdef', buildAlarmGroup([...'abcdef']), expandedGroupIds).at(-1)).toBe(
    expectedKey,
  );
});
