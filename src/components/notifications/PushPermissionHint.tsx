import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useProfile } from '../../hooks/session/useProfile';
import { Notice } from '../ui';

export function PushPermissionHint(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { openSystemSettings } = useDeviceServices();
  if (usePushPermission() !== 'denied' || isAdmin) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message={t('notifications.permissionDenied')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
