import type { ReactNode } from 'react';

export function GatewayDetailScreen(): ReactNode {
  return null;
}
