import type * as en from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
  language: '语言',
  roles: {
    admin: '集团管理员',
    manager: '项目经理',
    technician: '技术员',
  },
  signOut: '退出登录',
  signOutTitle: '{{name}}，确定退出登录？',
  signOutMessage: '本机保存的离线数据将被清除。',
  unsentWarning_other: '还有 {{count}} 项操作未发送。它们会保留在本机，您下次在此登录时自动发送。',
  unsubmittedWarning_other:
    '还有 {{count}} 项巡检未提交。已填写的记录会保留在本机，您下次在此登录后可继续。',
  version: '机房管家 {{version}}',
};
