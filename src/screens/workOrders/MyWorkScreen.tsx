import type { ReactNode } from 'react';

export function MyWorkScreen(): ReactNode {
  return null;
}
