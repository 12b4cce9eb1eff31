import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGatewayOptions, listGateways, listGatewaysQueryKey } from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import { deleteIssuedKey, getIssuedKey, issueGateway } from '../../services/gateways';
import type { GatewayCreate, GatewayDetail, GatewayRead } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { SECOND_MS } from '../../utils/time';
import { useWrites } from '../queue/useQueue';

// No event announces a gateway's contact or its rejections.
const REFETCH_INTERVAL_MS = 3 * SECOND_MS;

export function useGateways(projectId: string): QueryState<GatewayRead[]> {
  return useQuery({
    queryKey: listGatewaysQueryKey({ query: { projectId } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listGateways({ query: { projectId, ...page }, signal })),
    // Together, these refetch the list each time that its screen comes into view.
    staleTime: 0,
    enabled: useIsFocused(),
  });
}

export function useGateway(gatewayId: string): QueryState<GatewayDetail> {
  return useQuery({
    ...getGatewayOptions({ path: { id: gatewayId } }),
    staleTime: 0,
    refetchInterval: useIsFocused() && REFETCH_INTERVAL_MS,
  });
}

/** Returns the key of a gateway that was just created, to the first component that asks. */
export function useIssuedKey(gatewayId: string): string | undefined {
  const [apiKey] = useState(() => getIssuedKey(gatewayId));
  useEffect(() => deleteIssuedKey(gatewayId), [gatewayId]);
  return apiKey;
}

interface GatewayActions {
  /** Returns the id of the new gateway. It is never queued, and so fails while offline. */
  createGateway: (values: GatewayCreate) => Promise<string>;
  revokeGateway: (gateway: GatewayRead) => Promise<unknown>;
}

export function useGatewayActions(): GatewayActions {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { submitAction } = useWrites();

  return {
    async createGateway(values) {
      const gatewayId = await issueGateway(values);
      void queryClient.invalidateQueries({ queryKey: listGatewaysQueryKey() });
      return gatewayId;
    },
    revokeGateway({ id, name }) {
      return submitAction(
        { kind: 'revokeGateway', payload: { path: { id } }, subject: name, recordIds: [id] },
        t('setup.gateway.revoked'),
      );
    },
  };
}
