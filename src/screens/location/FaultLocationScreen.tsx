import type { ReactNode } from 'react';

export function FaultLocationScreen(): ReactNode {
  return null;
}
