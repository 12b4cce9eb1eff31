// A gateway's key must not reach the queue, the query cache or the navigation state. It is held in
// memory from the server's response until the screen that shows it has read it.
import { createGateway } from './api';
import type { GatewayCreate } from '../types/api';

const issuedKeys = new Map<string, string>();

/** Creates a gateway and returns its id. */
export async function issueGateway(body: GatewayCreate): Promise<string> {
  const { id, apiKey } = (await createGateway({ body })).data;
  if (apiKey) issuedKeys.set(id, apiKey);
  return id;
}

export function getIssuedKey(gatewayId: string): string | undefined {
  return issuedKeys.get(gatewayId);
}

export function deleteIssuedKey(gatewayId: string): void {
  issuedKeys.delete(gatewayId);
}
