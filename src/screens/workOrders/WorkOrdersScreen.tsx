import type { ReactNode } from 'react';

export function WorkOrdersScreen(): ReactNode {
  return null;
}
