import type * as en from '../en/inspections';
import type { Translation } from '../translation';

export const inspections: Translation<typeof en.inspections> = {
  views: { overdue: '已逾期', submitted: '已提交' },
  inProgress: '进行中',
  dueDate: '{{date}}截止',
  stopCount_other: '{{count}} 个巡检点',
  stopProgress_other: '已完成 {{completeStopCount}}/{{count}}',
  flagCount_other: '{{count}} 项异常',
  actions: {
    assign: '指派巡检',
    start: '开始巡检',
    submit: '提交巡检',
    createTemplate: '创建模板',
    updateTemplate: '编辑模板',
    deleteTemplate: '删除模板',
  },
};

export const inspectionsErrors: Translation<typeof en.inspectionsErrors> = {};
