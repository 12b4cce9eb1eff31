import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '../../components/setup/CodeCard';
import { GatewayConnectionCards } from '../../components/setup/GatewayConnectionCards';
import { GatewayStatusCard } from '../../components/setup/GatewayStatusCard';
import { RejectionsCard } from '../../components/setup/RejectionsCard';
import { RevokedGatewayState } from '../../components/setup/RevokedGatewayState';
import { UnsentChangesCard } from '../../components/setup/UnsentChangesCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { DestructiveButton, QueryView, ResponsiveColumns } from '../../components/ui';
import { useProject } from '../../hooks/projects/useProjects';
import { useGateway, useGatewayActions, useIssuedKey } from '../../hooks/setup/useGateways';
import type { RouteProps } from '../../navigation/types';
import type { GatewayDetail } from '../../types/api';
import { getMqttTopic } from '../../utils/gateways';

export function GatewayDetailScreen({ route }: RouteProps<'GatewayDetail'>): ReactNode {
  const { gatewayId } = route.params;
  // A replacement for a revoked gateway opens in the same route, and must read its own key.
  return <GatewayView key={gatewayId} gatewayId={gatewayId} />;
}

function GatewayView({ gatewayId }: { gatewayId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGateway(gatewayId);
  const apiKey = useIssuedKey(gatewayId);
  const project = useProject(query.data?.projectId);

  return (
    <Screen title={query.data?.name ?? t('setup.guide.gateway.label')} subtitle={project?.name}>
      <ScreenScroll onRefresh={query.refetch}>
        <UnsentChangesCard />
        <QueryView query={query}>
          {(gateway) =>
            gateway.revokedAt ? (
              <RevokedGatewayState gateway={gateway} />
            ) : (
              <ActiveGateway gateway={gateway} apiKey={apiKey} />
            )
          }
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function ActiveGateway({
  gateway,
  apiKey,
}: {
  gateway: GatewayDetail;
  apiKey?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { revokeGateway } = useGatewayActions();
  const rejections = <RejectionsCard gateway={gateway} />;
  const isBeingConnected = apiKey !== undefined || gateway.lastContactAt === null;

  return (
    <>
      <GatewayStatusCard gateway={gateway} isNew={apiKey !== undefined} />
      {!isBeingConnected && rejections}
      <ResponsiveColumns
        first={<GatewayConnectionCards gateway={gateway} apiKey={apiKey} />}
        second={
          <>
            {isBeingConnected && rejections}
            <CodeCard
              title={t('setup.gateway.mqttTopic')}
              description={t('setup.gateway.mqttHint')}
              code={getMqttTopic(gateway.id)}
            />
            <DestructiveButton
              icon="ban-outline"
              label={t('setup.gateway.revoke')}
              title={t('setup.gateway.revokeTitle', { name: gateway.name })}
              message={t('setup.gateway.revokeMessage')}
              confirmLabel={t('setup.gateway.revoke')}
              onConfirm={() => revokeGateway(gateway)}
            />
          </>
        }
      />
    </>
  );
}
