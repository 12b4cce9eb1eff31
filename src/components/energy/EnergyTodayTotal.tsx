import type { ReactNode } from 'react';

export function EnergyTodayTotal(): ReactNode {
  return null;
}
