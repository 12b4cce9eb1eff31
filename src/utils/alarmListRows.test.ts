import { buildAlarmListRows } from './alarmListRows';
import { buildAlarm, buildAlarmGroup } from '../../test/factories/core';

function listRowKeys(alarmIds: string, group, expandedGroupIds = []) {
  const alarms = [...alarmIds].map((id) => buildAlarm({ id }));
  return buildAlarmListRows(alarms, [group], expandedGroupIds).map(({ key }) => key);
}

test('a group gathers at its first alarm, with the likely source on top', () => {
  const group = buildAlarmGroup(['d', 'b']);
  expect(listRowKeys('abcd', group)).toEqual(['a', 'header/d', 'd', 'b', 'c']);
});

test.each([
  [[], 'expander/a'],
  [['a'], 'f'],
])('a large group with expanded ids %j ends in %s', (expandedGroupIds, expectedKey) => {
  expect(listRowKeys('abcdef', buildAlarmGroup([...'abcdef']), expandedGroupIds).at(-1)).toBe(
    expectedKey,
  );
});
