import type { ReactNode } from 'react';

export function BuildingFormScreen(): ReactNode {
  return null;
}
