export const notifications = {
  title: 'Notifications',
  preferences: {
    isAlarmPushEnabled: {
      label: 'Alarm notifications',
      hint: 'When a reading passes its alarm limit',
    },
    isOfflinePushEnabled: {
      label: 'Offline notifications',
      hint: 'When equipment stops sending data',
    },
  },
  managerNote: 'Alarms that nobody acknowledges in time are emailed to you either way.',
  adminNote:
    'Administrators receive no push notifications. You get an email when a project leaves an alarm unacknowledged.',
  permissionDenied: 'Notifications are off on this device, so you may miss alarms.',
  dismiss: 'Dismiss notification',
  updateAction: 'Change notification setting',
};
