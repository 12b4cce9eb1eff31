import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkOrderTimer } from './WorkOrderTimer';
import { colors } from '../../theme';
import type { LocalWorkOrder } from '../../utils/workOrders';
import { EquipmentSummary } from '../equipment/EquipmentSummary';
import { PendingBadge } from '../queue/PendingBadge';
import { Button, Column, Row, Text } from '../ui';

export function WorkOrderSummary({ workOrder }: { workOrder: LocalWorkOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { equipment, equipmentId, description, completer } = workOrder;

  return (
    <Column>
      <Column gap="xs">
        <Row gap="sm" rowGap="xs" justify="space-between" wrap>
          <Text variant="heading" role="heading">
            {workOrder.title}
          </Text>
          {workOrder.isPending && <PendingBadge />}
        </Row>
        {description !== '' && <Text color={colors.textOnTint}>{description}</Text>}
      </Column>
      {equipment.deletedAt === null ? (
        <EquipmentSummary
          equipment={equipment}
          onPress={() => navigation.navigate('EquipmentDetail', { equipmentId })}
          trailing={
            <Button
              variant="link"
              label={t('workOrders.detail.locate')}
              onPress={() => navigation.navigate('FaultLocation', { equipmentId })}
            />
          }
        />
      ) : (
        <EquipmentSummary equipment={equipment} />
      )}
      <WorkOrderTimer workOrder={workOrder} />
      {completer && (
        <Column gap="xs">
          <Text variant="detail">
            {t('workOrders.detail.completedBy', { name: completer.name })}
          </Text>
          <Text selectable>{workOrder.completionNote}</Text>
        </Column>
      )}
    </Column>
  );
}
