import { parseScan, selectScanMatches } from './scan';
import { buildEquipment } from '../../test/factories/core';

const ID = '0b0e6c1a-5d0f-4c7e-9a51-3f6d2b8c9e10';

test.each([
  [`plantroom://equipment/${ID}`, { equipmentId: ID }],
  [`plantroom://equipment/${ID}`.toUpperCase(), { equipmentId: ID }],
  [' CH-01\n', { code: 'CH-01' }],
  ['AHU:3/B', { code: 'AHU:3/B' }],
  ['plantroom://equipment/../staff', null],
  ['https://example.com/CH-01', null],
  ['WIFI:S:Lobby;;', null],
  ['BEGIN:VCARD\nEND:VCARD', null],
  ['x'.repeat(121), null],
  [' ', null],
])('%j is parsed as %j', (content, expected) => {
  expect(parseScan(content)).toEqual(expected);
});

test.each([
  ['ch-01', ['CH-01', 'CH-010'], ['CH-01']],
  ['ＣＨ－０１', ['CH-01'], ['CH-01']],
  ['p-1', ['P-1', 'p-1'], ['p-1']],
  ['CH-01', ['CH-01', 'CH-01'], ['CH-01', 'CH-01']],
  ['CH', ['CH-01'], []],
])('the code %s among %j matches %j', (code, codes, expected) => {
  const candidates = codes.map((candidateCode, index) => ({
    projectId: 'project-1',
    equipment: buildEquipment({ id: `equipment-${index}`, code: candidateCode }),
  }));
  expect(selectScanMatches(candidates, { code }).map(({ equipment }) => equipment.code)).toEqual(
    expected,
  );
});
