import type { ReactNode } from 'react';

export function ProjectEnergyToday(_props: { projectId: string }): ReactNode {
  return null;
}
