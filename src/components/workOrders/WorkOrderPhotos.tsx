import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import { useWorkOrderActions } from '../../hooks/workOrders/useWorkOrderActions';
import type { WorkOrderRead } from '../../types/api';
import { getPermissions, isFinished } from '../../utils/workOrders';
import { formatOrderName } from '../../utils/workOrderText';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Column, SectionHeader, Text } from '../ui';

interface Props {
  workOrder: WorkOrderRead;
  /** Titles the photos like an optional field of a form. */
  isField?: boolean;
}

export function hasPhotoSection(workOrder: WorkOrderRead): boolean {
  return !isFinished(workOrder) || workOrder.photos.length > 0;
}

export function WorkOrderPhotos({ workOrder, isField }: Props): ReactNode {
  const { t } = useTranslation();
  const { canWork, canAddPhotos } = getPermissions(workOrder, useProfile());
  const { addPhoto, removePhoto } = useWorkOrderActions(workOrder);
  const label = t('workOrders.detail.photos');
  const target = {
    captureKey: workOrder.id,
    projectId: workOrder.projectId,
    subject: formatOrderName(workOrder),
    onAdd: addPhoto,
  };

  return (
    <Column gap="sm">
      {isField ? (
        <Text variant="detailStrong">{t('common.optionalLabel', { label })}</Text>
      ) : (
        <SectionHeader title={label} />
      )}
      <PhotoGrid
        imageIds={workOrder.photos}
        target={canAddPhotos ? target : undefined}
        onRemove={canWork ? removePhoto : undefined}
      />
    </Column>
  );
}
