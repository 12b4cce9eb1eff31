import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EquipmentSummary } from './EquipmentSummary';
import { StatusBadge } from './StatusBadge';
import { useLayout } from '../../hooks/common/useLayout';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentRead, PointRead } from '../../types/api';
import { Button, Row } from '../ui';

// Beside the buttons, a longer name would be squeezed into a narrow column.
const MAX_INLINE_NAME_LENGTH = 20;

interface Props {
  equipment: EquipmentRead;
  /** The point whose thresholds an admin can open. */
  selectedPoint: PointRead | undefined;
}

export function EquipmentHeader({ equipment, selectedPoint }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { isAdmin } = useProfile();
  const navigation = useNavigation();
  const { id: equipmentId, status } = equipment;

  const hasInlineActions = isTablet && equipment.name.length <= MAX_INLINE_NAME_LENGTH;
  const actions = (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon="location-outline"
        label={t('equipment.locate')}
        grow={!hasInlineActions}
        onPress={() => navigation.navigate('FaultLocation', { equipmentId })}
      />
      {isAdmin && selectedPoint && (
        <Button
          variant="secondary"
          icon="options-outline"
          label={t('equipment.thresholds')}
          grow={!hasInlineActions}
          onPress={() => navigation.navigate('Thresholds', { pointId: selectedPoint.id })}
        />
      )}
      {isAdmin && (
        <Button
          variant="secondary"
          icon="create-outline"
          isIconOnly
          label={t('common.edit')}
          onPress={() => navigation.navigate('EquipmentSetup', { equipmentId })}
        />
      )}
    </Row>
  );

  return (
    <>
      <EquipmentSummary
        equipment={equipment}
        isProminent
        tags={<StatusBadge status={status} isMonitored={equipment.isMonitored} />}
        trailing={hasInlineActions && actions}
      />
      {!hasInlineActions && actions}
    </>
  );
}
