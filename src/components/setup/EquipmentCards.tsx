import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateEquipmentDialog } from './DuplicateEquipmentDialog';
import { EmailLabelsRow } from './EmailLabelsRow';
import { useLayout } from '../../hooks/common/useLayout';
import type { EquipmentDetail, PointKind } from '../../types/api';
import { formatTimeout } from '../../utils/setupForms';
import { formatLocation, joinDetails } from '../../utils/text';
import { describeLimits } from '../../utils/thresholds';
import {
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Text,
  type ButtonProps,
  type IconName,
} from '../ui';
import { DetailRow, DetailsCard } from './DetailsCard';
import { SplitRow } from './SplitRow';

const POINT_ICONS: Record<PointKind, IconName> = {
  analog: 'pulse',
  binary: 'toggle',
  meter: 'speedometer',
};

interface Props {
  equipment: EquipmentDetail;
}

export function EquipmentDetailsCard({ equipment }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailsCard onEdit={() => navigation.navigate('EquipmentForm', { equipmentId: equipment.id })}>
      <DetailRow label={t('setup.equipment.code')} value={equipment.code} />
      <DetailRow
        label={t('equipment.filters.system')}
        value={t(`equipment.systems.${equipment.systemType}`)}
      />
      <DetailRow label={t('setup.location')} value={formatLocation(equipment)} />
      {equipment.upstreamEquipment && (
        <DetailRow label={t('setup.equipment.upstream')} value={equipment.upstreamEquipment.name} />
      )}
      {equipment.isMonitored ? (
        <DetailRow
          label={t('setup.equipment.offlineTimeout')}
          value={formatTimeout(equipment.offlineTimeoutSec)}
        />
      ) : (
        <DetailRow label={t('setup.equipment.monitoring')} value={t('equipment.notMonitored')} />
      )}
    </DetailsCard>
  );
}

export function EquipmentPointsCard({ equipment: { id, points } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const addPoint: ButtonProps = {
    icon: 'add',
    label: t('equipment.addPoint'),
    onPress: () => navigation.navigate('PointForm', { equipmentId: id }),
  };

  return (
    <ListCard title={t('setup.point.listTitle')} action={points.length > 0 ? addPoint : undefined}>
      {points.map((point) => (
        <SplitRow
          key={point.id}
          leading={<IconTile icon={POINT_ICONS[point.kind]} />}
          title={point.name}
          tags={isTablet && <Text variant="detail">{point.key}</Text>}
          subtitle={isTablet ? describeLimits(point) : joinDetails(point.key, point.unit)}
          onPress={() => navigation.navigate('PointForm', { equipmentId: id, pointId: point.id })}
          action={{
            icon: 'options-outline',
            label: t('equipment.thresholds'),
            onPress: () => navigation.navigate('Thresholds', { pointId: point.id }),
          }}
        />
      ))}
      {points.length === 0 && (
        <EmptyState
          icon="pulse"
          title={t('setup.point.emptyTitle')}
          message={t('setup.guide.points.message')}
          action={addPoint}
        />
      )}
    </ListCard>
  );
}

export function EquipmentActionsCard({ equipment }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDuplicating, setIsDuplicating] = useState(false);
  const { id: equipmentId, projectId, name, planX } = equipment;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="location" />}
          title={t('setup.equipment.position')}
          subtitle={t(planX === null ? 'setup.equipment.notPlaced' : 'setup.equipment.placed')}
          onPress={() => navigation.navigate('PlanPosition', { equipmentId })}
        />
        <EmailLabelsRow projectId={projectId} equipmentId={equipmentId} subject={name} />
        <ListRow
          leading={<IconTile icon="copy" />}
          title={t('setup.equipment.duplicate')}
          subtitle={t('setup.equipment.duplicateHint')}
          onPress={() => setIsDuplicating(true)}
        />
      </ListCard>
      {isDuplicating && (
        <DuplicateEquipmentDialog source={equipment} onClose={() => setIsDuplicating(false)} />
      )}
    </>
  );
}
