import type { ReactNode } from 'react';

export function EnergyScreen(): ReactNode {
  return null;
}
