import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateGatewayDialog } from './CreateGatewayDialog';
import { GatewayIcon } from './GatewayStatusCard';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useGateways } from '../../hooks/setup/useGateways';
import { describeGatewayState } from '../../utils/gateways';
import { ListRow, QueryListCard } from '../ui';

export function GatewaysCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone(projectId);
  const query = useGateways(projectId);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <QueryListCard
        title={t('setup.gateway.listTitle')}
        action={{ icon: 'add', label: t('setup.gateway.add'), onPress: () => setIsCreating(true) }}
        emptyText={t('setup.guide.gateway.message')}
        query={query}
      >
        {query.data?.map((gateway) => (
          <ListRow
            key={gateway.id}
            leading={<GatewayIcon gateway={gateway} />}
            title={gateway.name}
            subtitle={describeGatewayState(gateway, timeZone)}
            onPress={() => navigation.navigate('GatewayDetail', { gatewayId: gateway.id })}
          />
        ))}
      </QueryListCard>
      {isCreating && (
        <CreateGatewayDialog projectId={projectId} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
