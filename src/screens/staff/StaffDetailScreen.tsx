import type { ReactNode } from 'react';

export function StaffDetailScreen(): ReactNode {
  return null;
}
