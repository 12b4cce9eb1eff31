import type { ReactNode } from 'react';

export function FloorPlansScreen(): ReactNode {
  return null;
}
