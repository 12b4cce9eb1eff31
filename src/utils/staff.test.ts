import { applyStaffActions, getInitials, isScopeReduced } from './staff';
import { passwordSchema } from './staffSchemas';
import { buildStaff } from '../../test/factories/staff';
import { buildAction } from '../../test/factories/workOrders';

function buildUpdate(body: object) {
  return buildAction('updateStaff', { path: { userId: 'user-2' }, body });
}

test('each queued edit advances the version that the next one is made from', () => {
  const actions = [
    buildUpdate({ version: 1, name: 'Renamed' }),
    buildUpdate({ version: 2, active: false }),
  ];
  expect(applyStaffActions(buildStaff(), actions)).toMatchObject({
    name: 'Renamed',
    active: false,
    version: 3,
    isPending: true,
  });
});

test('an edit that the record already includes changes nothing', () => {
  const staff = buildStaff({ name: 'Renamed', version: 2 });
  expect(applyStaffActions(staff, [buildUpdate({ version: 1, name: 'Renamed' })])).toEqual(staff);
});

test.each([
  ['technician', ['a'], 'technician', ['a', 'b'], false],
  ['technician', ['a'], 'technician', ['b'], true],
  ['manager', ['a'], 'technician', ['a'], false],
  ['technician', ['a'], 'admin', [], false],
  ['admin', [], 'manager', ['a'], true],
])(
  'from %s of %j to %s of %j, isScopeReduced is %s',
  (role, projectIds, nextRole, nextIds, expected) => {
    expect(isScopeReduced({ role, projectIds }, { role: nextRole, projectIds: nextIds })).toBe(
      expected,
    );
  },
);

test.each([
  ['Admin', 'A'],
  ['night shift technician', 'NT'],
  ['值班电工', '值'],
  ['𠮷 technician', '𠮷T'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['a'.repeat(7), false],
  ['a'.repeat(8), true],
  ['密'.repeat(24), true],
  ['密'.repeat(25), false],
])('the validity of the password %s is %s', (password, expected) => {
  expect(passwordSchema.isValidSync({ password, confirmation: password })).toBe(expected);
});

test('a password must match its confirmation', () => {
  expect(() =>
    passwordSchema.validateSync({ password: 'password 1', confirmation: 'password 2' }),
  ).toThrow('The passwords do not match');
});
