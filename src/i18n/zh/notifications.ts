import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications> = {
  title: '通知',
  preferences: {
    isAlarmPushEnabled: {
      label: '告警通知',
      hint: '读数超出告警阈值时通知我',
    },
    isOfflinePushEnabled: {
      label: '离线通知',
      hint: '设备停止上报数据时通知我',
    },
  },
  managerNote: '无论是否开启，超时未确认的告警都会通过邮件通知您。',
  adminNote: '管理员不接收推送通知。项目的告警超时未确认时，您会收到邮件。',
  permissionDenied: '本机未开启通知，您可能会错过告警。',
  dismiss: '关闭通知',
  updateAction: '修改通知设置',
};
