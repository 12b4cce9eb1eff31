import type * as en from '../en/maintenance';
import type { Translation } from '../translation';

export const maintenance: Translation<typeof en.maintenance> = {
  history: {
    title: '维保记录',
    empty: '此设备的工单和已提交的巡检会显示在这里。',
    filters: {
      all: '全部',
      workOrders: '工单',
      rounds: '巡检',
    },
    noFlags: '无异常',
    showMore: '显示更多',
  },
  plans: {
    title: '预防性保养',
    empty: '保养计划会按天、周或月定期生成工单。',
    singleInterval: { day: '每天', week: '每周', month: '每月' },
    interval: { day: '每 {{count}} 天', week: '每 {{count}} 周', month: '每 {{count}} 个月' },
    nextDate: '下次：{{date}}',
    unfinishedOrder: '{{number}} 未完工',
    add: '添加计划',
    createTitle: '新建保养计划',
    editTitle: '编辑保养计划',
    saved: '计划已保存',
    delete: '删除保养计划',
    deleteTitle: '删除“{{title}}”？',
    deleteMessage: '删除后不再生成工单，已生成的工单会保留。',
    deleted: '计划已删除',
    form: {
      intervalCount: '重复间隔',
      intervalUnit: '单位',
      units: { day: '天', week: '周', month: '个月' },
      firstDate: '首次生成日期',
      dueAfterDays: '完成期限',
      dueAfterDaysHint: '0 表示当天完成',
    },
  },
  windows: {
    startTitle: '开始计划检修',
    summary: '暂停此设备或所在楼栋的告警通知',
    started: '计划检修已开始',
    title: '{{name}}正在计划检修',
    status: '告警通知已暂停 · {{time}} 结束',
    endNow: '立即结束',
    endAction: '结束计划检修',
    endTitle: '结束{{name}}的计划检修？',
    endMessage: '结束后，仍未消除的故障会通知相关人员。',
    ended: '计划检修已结束',
    form: {
      explanation: '检修期间告警照常记录，但不发送通知。结束时仍未消除的故障会通知相关人员。',
      target: '检修范围',
      equipment: '此设备',
      building: '整栋楼',
      duration: '时长',
      customEnd: '指定结束时间',
      endDate: '结束日期',
      endTime: '结束时间',
      note: '备注',
      notePlaceholder: '检修内容和负责人',
      start: '立即开始',
    },
  },
};

export const maintenanceErrors: Translation<typeof en.maintenanceErrors> = {
  window_end_in_past: '结束时间已过。',
  window_too_long: '计划检修最长为 90 天。',
  window_already_ended: '此次计划检修已经结束。',
  invalid_window_target: '请选择设备或其所在楼栋。',
};
