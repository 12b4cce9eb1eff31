import type { LocalRound } from './rounds';
import { buildAgenda } from './workOrderAgenda';
import { selectWorkOrders, type WorkOrderFilters } from './workOrderFilters';
import { convertToEditableFields, convertToFormValues } from './workOrderForm';
import { getPermissions } from './workOrders';
import { formatSourceAnswer, formatTimer } from './workOrderText';
import { buildWorkOrder, MANAGER, UNASSIGNED } from '../../test/factories/workOrders';
import { mergeSnapshots } from '../services/workOrders';
import type { CheckItem, WorkOrderDetail } from '../types/api';

const NOW = Date.parse('2027-01-09T04:00:00Z');
const PAST_TIME = '2027-01-09T03:00:00Z';
const FUTURE_TIME = '2027-01-09T09:00:00Z';

describe('selectWorkOrders', () => {
  const orders = [
    buildWorkOrder({ id: 'undated', state: 'paused', projectId: 'project-2' }),
    buildWorkOrder({ id: 'overdue', dueAt: PAST_TIME, number: 'WO-1042' }),
    buildWorkOrder({ id: 'urgent', priority: 'urgent', dueAt: FUTURE_TIME, ...UNASSIGNED }),
    buildWorkOrder({ id: 'done', state: 'done', dueAt: PAST_TIME, finishedAt: PAST_TIME }),
    buildWorkOrder({ id: 'cancelled', state: 'cancelled', finishedAt: FUTURE_TIME }),
  ];

  test.each<[WorkOrderFilters, string[]]>([
    [{ state: 'unfinished' }, ['urgent', 'overdue', 'undated']],
    [{ state: 'finished' }, ['cancelled', 'done']],
    [{ state: 'paused' }, ['undated']],
    [{ isOverdue: true }, ['overdue']],
    [{ isUnassigned: true }, ['urgent']],
    [{ state: 'unfinished', assigneeId: 'user-1' }, ['overdue', 'undated']],
    [{ projectId: 'project-2' }, ['undated']],
    [{ search: 'chiller 1042' }, ['overdue']],
  ])('%j selects %j', (filters, expectedIds) => {
    expect(selectWorkOrders(orders, filters, NOW).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('an unsent completion stays among the open orders', () => {
    const order = { ...buildWorkOrder({ state: 'done' }), isPending: true };
    expect(selectWorkOrders([order], { state: 'unfinished' }, NOW)).toEqual([order]);
  });
});

test.each<[string, boolean, Partial<WorkOrderDetail>, string[]]>([
  ['its assignee', false, {}, ['canWork', 'canEdit', 'canAddPhotos']],
  ['another technician', false, { assigneeId: MANAGER.userId }, ['canAddPhotos']],
  ['a technician, while it is unassigned', false, UNASSIGNED, ['canClaim', 'canAddPhotos']],
  [
    'its creator',
    false,
    { assigneeId: MANAGER.userId, createdBy: 'user-1' },
    ['canEdit', 'canAddPhotos'],
  ],
  ['a manager', true, UNASSIGNED, ['canWork', 'canManage', 'canEdit', 'canAddPhotos']],
  ['a manager, once it is finished', true, { state: 'done' }, []],
])('the permissions on an order of %s', (_name, canManage, fields, expected) => {
  const permissions = getPermissions(buildWorkOrder(fields), { userId: 'user-1', canManage });
  expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual(expected);
});

test('the agenda lists urgent orders, then work by due time, then finished work', () => {
  const round = { id: 'round', dueDate: '2027-01-09', timeZone: 'Asia/Shanghai' } as LocalRound;
  const orders = [
    buildWorkOrder({ id: 'done', state: 'done', priority: 'urgent' }),
    buildWorkOrder({ id: 'undated' }),
    buildWorkOrder({ id: 'today', dueAt: FUTURE_TIME }),
    buildWorkOrder({ id: 'urgent', priority: 'urgent' }),
  ];
  const ids = buildAgenda(orders, [round]).map(({ record }) => record.id);
  expect(ids).toEqual(['urgent', 'today', 'round', 'undated', 'done']);
});

test('a newer list updates a cached detail and keeps its other fields', () => {
  const { answer: _answer, ...listedOrder } = buildWorkOrder({ state: 'paused' });
  const snapshot = mergeSnapshots([
    { data: listedOrder, dataUpdatedAt: 2 },
    { data: buildWorkOrder({ answer: 12 }), dataUpdatedAt: 1 },
    { data: undefined, dataUpdatedAt: 3 },
  ]);
  expect(snapshot).toMatchObject({ data: { state: 'paused', answer: 12 }, dataUpdatedAt: 2 });
});

test.each([
  ['2027-01-09', '17:00', '2027-01-09T09:00:00.000Z'],
  ['2027-01-09', '', '2027-01-09T15:59:00.000Z'],
  ['', '17:00', null],
])('the date "%s" and time "%s" in Shanghai are due at %s', (dueDate, dueTime, expected) => {
  const values = { ...convertToFormValues({}, 'Asia/Shanghai'), dueDate, dueTime };
  expect(convertToEditableFields(values, 'Asia/Shanghai').dueAt).toBe(expected);
});

test.each([
  [{ label: 'Vibration', type: 'number', unit: 'mm/s' }, 0, 'Vibration: 0 mm/s'],
  [{ label: 'Dry', type: 'bool' }, false, 'Dry: No'],
  [{ label: 'Panel', type: 'photo' }, 'image-1', 'Panel'],
  [null, 'Door locked', 'Equipment not reached · Door locked'],
])('the answer to %j is worded for the user', (item, answer, expected) => {
  const order = buildWorkOrder({ item: item as CheckItem, itemId: item && 'item-1', answer });
  expect(formatSourceAnswer(order)).toBe(expected);
});

test.each([
  [0, '00:00:00'],
  [1450, '00:24:10'],
  [90_061, '25:01:01'],
])('%i seconds show as %s', (totalSec, expected) => {
  expect(formatTimer(totalSec)).toBe(expected);
});
