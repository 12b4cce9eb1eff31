import type { ReactNode } from 'react';

export function WorkOrderFormScreen(): ReactNode {
  return null;
}
