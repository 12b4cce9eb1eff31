import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DialogKind } from './WorkOrderDialog';
import { useProfile } from '../../hooks/session/useProfile';
import { useWorkOrderActions } from '../../hooks/workOrders/useWorkOrderActions';
import type { WorkOrderRead } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { getPermissions } from '../../utils/workOrders';
import { Button, isUnavailableError, Row } from '../ui';

interface Props {
  workOrder: WorkOrderRead;
  onOpenDialog: (kind: DialogKind) => void;
}

/** Returns whether the user has a next step, for which `WorkOrderButtons` is shown. */
export function useHasNextStep({ data, error }: QueryState<WorkOrderRead>): boolean {
  const profile = useProfile();
  if (!data || isUnavailableError(error)) return false;
  const { canWork, canClaim } = getPermissions(data, profile);
  return canWork || canClaim;
}

/** The next steps of an order, for a footer. */
export function WorkOrderButtons({ workOrder, onOpenDialog }: Props): ReactNode {
  const { t } = useTranslation();
  const { canClaim } = getPermissions(workOrder, useProfile());
  const { claimOrder, startWork } = useWorkOrderActions(workOrder);
  const { state } = workOrder;
  const completeButton = {
    icon: 'checkmark',
    label: t('workOrders.buttons.complete'),
    onPress: () => onOpenDialog('complete'),
  } as const;

  if (canClaim)
    return (
      <Button icon="hand-left" label={t('workOrders.buttons.claim')} onPress={claimOrder} grow />
    );
  if (state === 'in_progress') {
    return (
      <>
        <Button
          key="pause"
          variant="secondary"
          icon="pause"
          label={t('workOrders.buttons.pause')}
          onPress={() => onOpenDialog('pause')}
        />
        <Button key="complete" {...completeButton} grow />
      </>
    );
  }
  // The keys keep a button from inheriting the busy state of the one that it replaces.
  return (
    <>
      <Button key="complete" variant="secondary" {...completeButton} />
      {state === 'open' ? (
        <Button
          key="assign"
          icon="person-add"
          label={t('workOrders.buttons.assign')}
          onPress={() => onOpenDialog('assign')}
          grow
        />
      ) : (
        <Button
          key="start"
          icon="play"
          label={t(state === 'paused' ? 'workOrders.buttons.resume' : 'workOrders.buttons.start')}
          onPress={startWork}
          grow
        />
      )}
    </>
  );
}

export function WorkOrderEditButtons({ workOrder, onOpenDialog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, canManage } = getPermissions(workOrder, useProfile());
  if (!canEdit) return null;

  return (
    <Row>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('WorkOrderForm', { workOrderId: workOrder.id })}
        grow
      />
      {canManage && (
        <Button
          variant="dangerSecondary"
          label={t('workOrders.buttons.cancel')}
          onPress={() => onOpenDialog('cancel')}
          grow
        />
      )}
    </Row>
  );
}
