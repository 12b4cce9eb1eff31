import type { ReactNode } from 'react';

export function RoundScreen(): ReactNode {
  return null;
}
