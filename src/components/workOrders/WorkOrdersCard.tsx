import type { ReactNode } from 'react';

export function WorkOrdersCard(_props: { projectId: string }): ReactNode {
  return null;
}
