import type { ReactNode } from 'react';

export function PlanPositionScreen(): ReactNode {
  return null;
}
