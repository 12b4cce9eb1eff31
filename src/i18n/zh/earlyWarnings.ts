import type * as en from '../en/earlyWarnings';
import type { Translation } from '../translation';

export const earlyWarnings: Translation<typeof en.earlyWarnings> = {
  title: '早期预警',
  warning: '早期预警',
  period: '早期预警时段',
  showMore: '显示更多',
  kinds: {
    high: '{{pointName}}比平时偏高',
    low: '{{pointName}}比平时偏低',
    rising: '{{pointName}}持续上升',
    falling: '{{pointName}}持续下降',
    frozen: '{{pointName}}读数疑似卡滞',
  },
  details: {
    unusual: '已超出同时段的常见范围',
    drift: '预计约 {{duration}}后达到阈值',
    frozen: '已约 {{duration}}没有变化',
  },
  sentence: '{{title}}，{{detail}}',
  unusualSentence: '{{title}}，已超出同时段的常见范围',
  hourCount_other: '{{count}} 小时',
  dayCount_other: '{{count}} 天',
  asOfTime: '截至 {{time}}',
  figures: {
    average: '小时均值',
    usualRange: '同时段常见范围',
    range: '{{low}} 至 {{high}}',
    changePerDay: '每日变化',
    limit: '阈值',
    frozenSince: '最后变化时间',
  },
  hint: '早期预警不是告警，不会推送通知，读数平稳后会自动结束。',
  frozenHint: '该读数平时会有波动，请检查传感器及其接线。读数恢复变化后，早期预警会自动结束。',
  dismiss: '忽略',
  dismissed: '已忽略',
  dismissedToast: '已忽略该早期预警',
  ended: '已结束',
  actions: {
    dismiss: '忽略早期预警',
  },
};
