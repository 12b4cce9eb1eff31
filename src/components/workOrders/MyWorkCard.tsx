import type { ReactNode } from 'react';

export function MyWorkCard(): ReactNode {
  return null;
}
