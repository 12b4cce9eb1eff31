import { formatWarningSentence, getWarningPeriod, listWarningFigures } from './earlyWarnings';
import { buildEarlyWarning } from '../../test/factories/earlyWarnings';
import { i18n } from '../i18n';

const detectedAt = '2026-06-10T00:00:00Z';

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  [
    'en',
    { kind: 'rising', reachesLimitAt: '2026-06-12T12:00:00Z' },
    'CO₂ is rising and reaches its limit in about 3 days',
  ],
  [
    'en',
    { kind: 'falling', reachesLimitAt: '2026-06-10T01:00:00Z' },
    'CO₂ is falling and reaches its limit in about 1 hour',
  ],
  [
    'en',
    { kind: 'frozen', frozenSince: '2026-06-09T16:00:00Z' },
    'CO₂ looks stuck and has not changed for about 8 hours',
  ],
  ['en', { kind: 'low' }, 'CO₂ is unusually low for the time of day'],
  [
    'zh',
    { kind: 'rising', reachesLimitAt: '2026-06-11T00:00:00Z' },
    'CO₂持续上升，预计约 1 天后达到阈值',
  ],
  [
    'zh',
    { kind: 'frozen', frozenSince: '2026-06-09T16:00:00Z' },
    'CO₂读数疑似卡滞，已约 8 小时没有变化',
  ],
  ['zh', { kind: 'high' }, 'CO₂比平时偏高，已超出同时段的常见范围'],
] as const)('the %s sentence describes %j', async (language, fields, expectedSentence) => {
  await i18n.changeLanguage(language);
  const warning = buildEarlyWarning({ pointName: 'CO₂', detectedAt, ...fields });
  expect(formatWarningSentence(warning)).toBe(expectedSentence);
});

test.each([
  [{ usualLow: 0, usualHigh: 1234.56 }, ['26.4', '0 to 1,235']],
  [{ changePerDay: -7.8912, limit: 0 }, ['26.4', '−7.89', '0']],
  [{ changePerDay: 0.5, limit: 30.25 }, ['26.4', '+0.5', '30.25']],
])('the figures of %j are rounded, except for the limit', (fields, expectedValues) => {
  const figures = listWarningFigures(buildEarlyWarning({ unit: '', ...fields }), 'UTC');
  expect(figures.map(({ value }) => value)).toEqual(expectedValues);
});

test('the period of an ended warning stops at its last unusual hour', () => {
  const warning = buildEarlyWarning({ detectedAt, endedAt: '2026-06-10T03:00:00Z' });
  expect(getWarningPeriod(warning).endsAt).toBe(detectedAt);
});
