import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import { Notice } from '../ui';

export function CameraDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();
  return (
    <Notice
      tone="warning"
      icon="camera"
      message={t('photos.cameraDenied')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
