import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateGatewayDialog } from './CreateGatewayDialog';
import { useTimeZone } from '../../hooks/projects/useProjects';
import type { GatewayRead } from '../../types/api';
import { describeGatewayState } from '../../utils/gateways';
import { EmptyState } from '../ui';

export function RevokedGatewayState({ gateway }: { gateway: GatewayRead }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(gateway.projectId);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <EmptyState
        icon="ban"
        tone="offline"
        title={describeGatewayState(gateway, timeZone)}
        message={t('setup.gateway.stateHints.revoked')}
        action={{ icon: 'add', label: t('setup.gateway.add'), onPress: () => setIsCreating(true) }}
      />
      {isCreating && (
        <CreateGatewayDialog projectId={gateway.projectId} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
