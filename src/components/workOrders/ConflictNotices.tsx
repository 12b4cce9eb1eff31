import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import {
  useDismissConflict,
  useWorkOrderConflicts,
} from '../../hooks/workOrders/useWorkOrderConflicts';
import { i18n } from '../../i18n';
import { colors, radius, spacing, tones } from '../../theme';
import { getFailureText } from '../../utils/errors';
import type { WorkOrderConflict } from '../../utils/workOrderConflicts';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Button, Card, Column, ConfirmDialog, IconTile, Row, Text } from '../ui';

/** The conflict of `workOrderId`, or without it every conflict with a link to its order. */
export function ConflictNotices({ workOrderId }: { workOrderId?: string }): ReactNode {
  return useWorkOrderConflicts()
    .filter((conflict) => !workOrderId || conflict.workOrderId === workOrderId)
    .map((conflict) => (
      <ConflictNotice key={conflict.workOrderId} conflict={conflict} linksToOrder={!workOrderId} />
    ));
}

function describeConflict(
  { failure }: WorkOrderConflict,
  completerName: string | undefined,
): [title: string, message: string] {
  switch (failure.code) {
    case 'work_order_already_done':
      return [
        completerName
          ? i18n.t('workOrders.conflict.completedBy', { name: completerName })
          : i18n.t('workOrders.conflict.completed'),
        i18n.t('workOrders.conflict.completedMessage'),
      ];
    case 'work_order_already_cancelled':
      return [
        i18n.t('workOrders.conflict.cancelled'),
        i18n.t('workOrders.conflict.cancelledMessage'),
      ];
    default:
      return [i18n.t('workOrders.conflict.refused'), getFailureText(failure)];
  }
}

interface Props {
  conflict: WorkOrderConflict;
  linksToOrder: boolean;
}

function ConflictNotice({ conflict, linksToOrder }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissConflict = useDismissConflict();
  const [isConfirming, setIsConfirming] = useState(false);
  const { workOrderId, subject, note, photos } = conflict;
  const completer = useWorkOrder(workOrderId).data?.completer;
  const [title, message] = describeConflict(conflict, completer?.name);
  const hasOwnInput = note !== undefined || photos.length > 0;

  return (
    <Card style={styles.card}>
      <Row role="alert" align="flex-start">
        <IconTile icon="warning" tone="warning" />
        <Column gap="xs" grow>
          <Text variant="subheading">{title}</Text>
          {linksToOrder && <Text variant="detailStrong">{subject}</Text>}
          <Text variant="detail">{message}</Text>
          {conflict.hasWaitingActions && (
            <Text variant="detail">{t('workOrders.conflict.laterChangesWait')}</Text>
          )}
        </Column>
      </Row>
      {note !== undefined && (
        <Column gap="xs" style={styles.ownInput}>
          <Text variant="detail">{t('workOrders.conflict.yourNote')}</Text>
          <Text selectable>{note}</Text>
        </Column>
      )}
      {photos.length > 0 && (
        <Column gap="sm" style={styles.ownInput}>
          <Text variant="detail">{t('workOrders.conflict.yourPhotos')}</Text>
          <PhotoGrid imageIds={photos} />
        </Column>
      )}
      <Row>
        {linksToOrder && (
          <Button
            variant="secondary"
            label={t('workOrders.conflict.view')}
            onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId })}
            grow
          />
        )}
        <Button
          variant="secondary"
          label={t('workOrders.conflict.dismiss')}
          onPress={() => (hasOwnInput ? setIsConfirming(true) : dismissConflict(conflict))}
          grow
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title={t('workOrders.conflict.dismissTitle')}
          message={t('workOrders.conflict.dismissMessage', { title: subject })}
          confirmLabel={t('workOrders.conflict.dismiss')}
          isDestructive
          onConfirm={() => dismissConflict(conflict)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.warning.border },
  ownInput: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});
