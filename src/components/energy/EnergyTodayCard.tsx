import type { ReactNode } from 'react';

export function EnergyTodayCard(_props: { projectId: string }): ReactNode {
  return null;
}
