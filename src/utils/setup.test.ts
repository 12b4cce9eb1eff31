import { execFileSync } from 'node:child_process';

import { findCity } from './cities';
import { buildSampleRequest, getSampleValue, groupRejections, selectSamplePoint } from './gateways';
import {
  convertMinutesToSeconds,
  equipmentSchema,
  formatMinutesInput,
  incrementLastNumber,
  projectSchema,
} from './setupForms';
import {
  createThresholdSchema,
  describeThresholdChange,
  findBinaryRule,
  getThresholdFormValues,
  parseTypedLimits,
} from './thresholdForm';
import { buildEquipment, buildPoint } from '../../test/factories/core';
import { buildPointDetail, buildRejection, buildThresholdChange } from '../../test/factories/setup';

const EMPTY_THRESHOLDS = getThresholdFormValues(buildPoint({ alarmHigh: null }));

describe('forms', () => {
  test.each([
    [' shanghai ', 'Shanghai'],
    ['深圳市', 'Shenzhen'],
    ["Xi'an", 'Xi’an'],
    ['Shang', undefined],
    ['', undefined],
  ])('the typed city %p is the preset %p', (name, expectedName) => {
    expect(findCity(name)?.names.en).toBe(expectedName);
  });

  test.each([
    ['86,000', 86_000],
    ['1，200，000.5', 1_200_000.5],
    ['2000,5', 2000.5],
  ])('the typed floor area %p is %p', (floorArea, expectedArea) => {
    expect(projectSchema.validateSyncAt('floorArea', { floorArea })).toBe(expectedArea);
  });

  test.each([
    [' europe/london', 'Europe/London'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
  ])('the typed time zone %p is %p', (timeZone, expectedZone) => {
    expect(projectSchema.validateSyncAt('timeZone', { timeZone })).toBe(expectedZone);
  });

  test('an unknown time zone is refused', () => {
    expect(() => projectSchema.validateSyncAt('timeZone', { timeZone: 'Beijing' })).toThrow(
      'Enter a time zone such as Asia/Shanghai',
    );
  });

  test.each([1, 59, 100, 600, 2_678_400])(
    'an untouched timeout of %p s is saved unchanged',
    (seconds) => {
      const minutes = equipmentSchema.validateSyncAt('offlineTimeoutMinutes', {
        offlineTimeoutMinutes: formatMinutesInput(seconds),
      });
      expect(convertMinutesToSeconds(minutes)).toBe(seconds);
    },
  );

  test.each([
    ['CH-09', 'CH-10'],
    ['AHU 12-1', 'AHU 12-2'],
    ['1 号冷水机组', '2 号冷水机组'],
    ['P99', 'P100'],
    ['Pump', 'Pump-2'],
  ])('a copy of %p is suggested as %p', (text, expectedText) => {
    expect(incrementLastNumber(text)).toBe(expectedText);
  });
});

describe('thresholds', () => {
  test.each([
    ['analog', {}, []],
    ['analog', { alarmLow: '-5', warnLow: '0', warnHigh: '30', alarmHigh: '30' }, []],
    ['analog', { warnHigh: '31', alarmHigh: '30' }, ['alarmHigh']],
    ['analog', { alarmLow: '10', warnHigh: '5' }, ['warnHigh']],
    ['analog', { warnLow: '0.1', warnHigh: '0.4', hysteresis: '0.15' }, ['hysteresis']],
    ['analog', { warnLow: '0.1', warnHigh: '0.4', hysteresis: '0.14' }, []],
    ['analog', { alarmHigh: '30', hysteresis: '100' }, []],
    ['analog', { warnLow: 'low', warnHigh: '5' }, ['warnLow']],
    ['analog', { delaySec: '1.5' }, ['delaySec']],
    ['binary', { alarmLow: '1', alarmHigh: '1' }, []],
  ] as const)('%s thresholds %j have errors in %j', async (kind, fields, expectedPaths) => {
    const paths = await createThresholdSchema(kind)
      .validate({ ...EMPTY_THRESHOLDS, ...fields }, { abortEarly: false })
      .then(
        () => [],
        (error) => error.inner.map(({ path }) => path),
      );
    expect(paths).toEqual(expectedPaths);
  });

  test('the preview ignores a limit that is incomplete or out of range', () => {
    const values = {
      ...EMPTY_THRESHOLDS,
      alarmLow: '-',
      warnHigh: '7,5',
      alarmHigh: '9'.repeat(30),
    };
    expect(parseTypedLimits(values)).toEqual({
      alarmLow: null,
      warnLow: null,
      warnHigh: 7.5,
      alarmHigh: null,
    });
  });

  test.each([
    [{}, 'none'],
    [{ alarmHigh: '0' }, 'on'],
    [{ alarmLow: '1' }, 'off'],
    [{ warnHigh: '0' }, undefined],
  ])('the binary limits %j are the rule %p', (fields, expectedRule) => {
    expect(findBinaryRule({ ...EMPTY_THRESHOLDS, ...fields })).toBe(expectedRule);
  });

  test('a change lists only the settings that differ', () => {
    const change = buildThresholdChange(
      { alarmHigh: 30 },
      { warnHigh: 26, alarmHigh: 30, delaySec: 0 },
    );
    expect(describeThresholdChange(change, { kind: 'analog', unit: '' })).toEqual([
      'Warning above: Not set → 26',
      'Delay: 60 s → 0 s',
    ]);
  });

  test('a change of a binary point names its states', () => {
    const change = buildThresholdChange({ alarmHigh: 0 }, { alarmLow: 1 });
    expect(describeThresholdChange(change, { kind: 'binary', unit: '' })).toEqual([
      'Alarm when on → Alarm when off',
    ]);
  });
});

describe('gateways', () => {
  test.each([
    [{ lastValue: 7 }, 7],
    [{ lastValue: 35 }, 21.5],
    [{ lastValue: null, warnLow: 5, alarmHigh: 9 }, 7],
    [{ lastValue: null, alarmHigh: -10 }, -10],
    [{ lastValue: null, kind: 'binary', alarmHigh: 0 }, 0],
    [{ lastValue: 1000, kind: 'meter' }, null],
  ] as const)('the sample value of %j is %p', (fields, expectedValue) => {
    expect(getSampleValue(buildPoint(fields))).toBe(expectedValue);
  });

  test('the sample avoids a meter', () => {
    const points = [buildPointDetail({ kind: 'meter' }), buildPointDetail({ id: 'point-2' })];
    expect(selectSamplePoint(points).id).toBe('point-2');
  });

  test('a shell passes quotes and metacharacters of the sample on unchanged', () => {
    const code = `冷机 '1' "$PWD" \\ \`echo x\``;
    const point = buildPointDetail({ key: "a'; b", equipment: buildEquipment({ code }) });
    const command = buildSampleRequest('https://example.com', 'prg_key', point);
    const output = execFileSync('sh', ['-c', command.replace(/^curl/, "printf '%s\\n'")]);
    expect(output.toString().trim().split('\n')).toEqual([
      'https://example.com/readings',
      '-H',
      'Authorization: Bearer prg_key',
      '-H',
      'Content-Type: application/json',
      '-d',
      JSON.stringify({ [code]: [{ values: { "a'; b": 21.5 } }] }),
    ]);
  });

  test('only the rejections of one unknown code are merged', () => {
    const groups = groupRejections([
      buildRejection({ pointKey: 'a', readingCount: 2, lastRejectedAt: '2027-01-01T00:00:00Z' }),
      buildRejection({ pointKey: 'b', readingCount: 3, lastRejectedAt: '2027-01-02T00:00:00Z' }),
      buildRejection({ equipmentCode: 'CH-01', pointKey: 'c', reason: 'unknown_point' }),
      buildRejection({ equipmentCode: 'CH-01', pointKey: 'd', reason: 'unknown_point' }),
    ]);
    expect(groups).toMatchObject([
      { pointKeys: ['a', 'b'], readingCount: 5, lastRejectedAt: '2027-01-02T00:00:00Z' },
      { pointKeys: ['c'] },
      { pointKeys: ['d'] },
    ]);
  });
});
