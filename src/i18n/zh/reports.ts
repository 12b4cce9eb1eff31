import type * as en from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en.reports> = {
  title: '月度报告',
  email: '将报告发送到我的邮箱',
  emailAction: '发送月度报告',
  emailed: '报告正在发送至 {{email}}',
  unfinished: '本月尚未结束。数据截至 {{time}}，能耗与上月同期对比。',
  alarmCount: '新增告警',
  unresolvedCount: '其中仍未处理',
  medianAcknowledge: '确认用时中位数',
  medianResolve: '处理用时中位数',
  units: { seconds: '秒', minutes: '分钟', hours: '小时', days: '天' },
  bySystem: '各系统告警',
  noAlarms: '当月没有新增告警。',
  topEquipment: '告警最多的设备',
  occurrenceCount_other: '{{count, number}} 次',
  ordersOnTime: '工单按时完成率',
  roundsOnTime: '巡检按时完成率',
  onTimeOfTotal: '{{onTime}} / {{total}}',
  nothingDue: '当月没有已到期的任务',
  outcomes: {
    onTimeCount: '按时完成',
    lateCount: '逾期完成',
    overdueCount: '逾期未完成',
    upcomingCount: '未到期',
  },
  technicians: '技术员工作量',
  noWork: '当月没有已完成的工单或巡检。',
  workOrderCount_other: '{{count, number}} 张工单',
  workedHours: '{{hours}} 工时',
  roundCount_other: '{{count, number}} 项巡检',
  lateCount: '{{count, number}} 项逾期',
  energy: '能耗（与{{month}}相比）',
  noMeters: '该项目尚未添加表计。',
};

export const reportsErrors: Translation<typeof en.reportsErrors> = {
  month_not_started: '该月份尚未开始。',
};
