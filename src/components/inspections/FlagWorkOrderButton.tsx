import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRaisedWorkOrders } from '../../hooks/inspections/useRaisedWorkOrders';
import type { RoundDetail } from '../../types/api';
import { buildWorkOrderParams, type RoundFlag } from '../../utils/roundFlags';
import { Button, Row } from '../ui';

/** Raises a work order from `flag`, or opens those that were raised from it. */
export function FlagWorkOrderButton({
  round,
  flag,
}: {
  round: RoundDetail;
  flag: RoundFlag;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workOrders = useRaisedWorkOrders(round).filter(
    ({ equipmentId, itemId }) =>
      equipmentId === flag.equipment.id && itemId === (flag.item?.id ?? null),
  );

  if (workOrders.length === 0) {
    return (
      <Button
        variant="link"
        label={t('workOrders.actions.create')}
        onPress={() => navigation.navigate('WorkOrderForm', buildWorkOrderParams(round, flag))}
      />
    );
  }
  return (
    <Row wrap>
      {workOrders.map(({ id, number }) => (
        <Button
          key={id}
          variant="link"
          icon={number ? 'construct-outline' : 'cloud-upload-outline'}
          label={number ? t('inspections.flags.raised', { number }) : t('inspections.flags.queued')}
          onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: id })}
        />
      ))}
    </Row>
  );
}
