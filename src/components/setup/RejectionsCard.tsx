import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/projects/useProjects';
import type { GatewayDetail } from '../../types/api';
import { groupRejections, type RejectionGroup } from '../../utils/gateways';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { Badge, IconTile, ListCard, ListRow } from '../ui';

export function RejectionsCard({ gateway }: { gateway: GatewayDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard title={t('setup.gateway.rejections')} emptyText={t('setup.gateway.noRejections')}>
      {groupRejections(gateway.rejections).map((group) => (
        <RejectionRow key={group.id} projectId={gateway.projectId} group={group} />
      ))}
    </ListCard>
  );
}

function RejectionRow({
  projectId,
  group,
}: {
  projectId: string;
  group: RejectionGroup;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone(projectId);
  const { reason, equipmentId, equipmentCode, pointKeys, readingCount, lastRejectedAt } = group;
  const isUnknown = reason === 'unknown_equipment' || reason === 'unknown_point';

  function openForm(): void {
    if (equipmentId) navigation.navigate('PointForm', { equipmentId, pointKey: pointKeys[0] });
    else navigation.navigate('EquipmentForm', { projectId, code: equipmentCode });
  }

  return (
    <ListRow
      leading={<IconTile icon={isUnknown ? 'help' : 'warning'} tone="warning" />}
      title={joinDetails(equipmentCode, pointKeys.join(', ')) || t('setup.gateway.wholeMessage')}
      subtitle={joinDetails(
        t(`setup.gateway.reasons.${reason}`),
        t('setup.gateway.rejectionCount', { count: readingCount }),
        formatRecentTime(lastRejectedAt, timeZone),
      )}
      trailing={isUnknown && <Badge tone="info" icon="add" label={t('common.add')} />}
      onPress={isUnknown ? openForm : undefined}
    />
  );
}
