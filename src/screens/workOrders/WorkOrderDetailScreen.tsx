import type { ReactNode } from 'react';

export function WorkOrderDetailScreen(): ReactNode {
  return null;
}
