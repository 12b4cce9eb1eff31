import type { ReactNode } from 'react';

export function OverdueWorkTotal(): ReactNode {
  return null;
}
