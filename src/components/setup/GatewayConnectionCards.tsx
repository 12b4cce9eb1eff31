import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from './CodeCard';
import { useSession } from '../../context/AccountContext';
import { useOldestPoints } from '../../hooks/setup/usePoints';
import type { GatewayRead } from '../../types/api';
import { buildSampleRequest, getSampleValue, selectSamplePoint } from '../../utils/gateways';
import { Notice, QueryView, Skeleton, Text } from '../ui';

const KEY_PLACEHOLDER = 'GATEWAY_KEY';

interface Props {
  gateway: GatewayRead;
  /** Present only right after the gateway's creation. */
  apiKey: string | undefined;
}

/** What an installer needs to connect a gateway over HTTP. */
export function GatewayConnectionCards({ gateway, apiKey }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {apiKey !== undefined && (
        <CodeCard
          title={t('setup.gateway.key')}
          description={t('setup.gateway.keyHint')}
          code={apiKey}
        >
          <Notice icon="eye-off" message={t('setup.gateway.keyShownOnce')} />
        </CodeCard>
      )}
      <SampleRequestCard gateway={gateway} apiKey={apiKey} />
    </>
  );
}

function SampleRequestCard({ gateway: { projectId }, apiKey }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useSession();
  const query = useOldestPoints(projectId);
  const point = selectSamplePoint(query.data ?? []);

  if (!point) {
    const action = {
      label: t('equipment.addEquipment'),
      onPress: () => navigation.navigate('EquipmentForm', { projectId }),
    };
    return (
      <QueryView query={query} skeleton={<Skeleton height={200} />}>
        {() => <Notice message={t('setup.gateway.sampleNeedsPoint')} action={action} />}
      </QueryView>
    );
  }
  return (
    <CodeCard
      title={t('setup.gateway.sample')}
      description={t('setup.gateway.sampleHint', {
        point: point.name,
        equipment: point.equipment.name,
      })}
      code={buildSampleRequest(serverUrl, apiKey ?? KEY_PLACEHOLDER, point)}
    >
      {getSampleValue(point) === null && <Notice message={t('setup.gateway.sampleNeedsValue')} />}
      {apiKey === undefined && (
        <Text variant="detail">
          {t('setup.gateway.sampleNeedsKey', { placeholder: KEY_PLACEHOLDER })}
        </Text>
      )}
    </CodeCard>
  );
}
