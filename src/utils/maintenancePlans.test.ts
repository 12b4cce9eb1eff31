import { applyPlanActions, formatInterval } from './maintenancePlans';
import { buildMaintenancePlan } from '../../test/factories/maintenance';
import { buildAction } from '../../test/factories/workOrders';
import { i18n } from '../i18n';

const plan = buildMaintenancePlan();
const creation = buildAction('createMaintenancePlan', { body: plan });

test.each([
  ['en', 1, 'Every week'],
  ['en', 2, 'Every 2 weeks'],
  ['zh', 1, '每周'],
  ['zh', 2, '每 2 周'],
])('in %s, an interval of %i weeks reads "%s"', async (language, intervalCount, expected) => {
  await i18n.changeLanguage(language);
  expect(formatInterval({ ...plan, intervalCount, intervalUnit: 'week' })).toBe(expected);
});

test('a queued plan is listed as pending', () => {
  expect(applyPlanActions([], [creation], plan.equipmentId)).toMatchObject([
    { title: plan.title, isPending: true },
  ]);
});

test('a queued plan that the server already has is listed once', () => {
  expect(applyPlanActions([plan], [creation], plan.equipmentId)).toEqual([plan]);
});
