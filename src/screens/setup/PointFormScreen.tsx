import type { ReactNode } from 'react';

export function PointFormScreen(): ReactNode {
  return null;
}
