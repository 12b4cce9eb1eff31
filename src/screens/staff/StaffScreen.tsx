import type { ReactNode } from 'react';

export function StaffScreen(): ReactNode {
  return null;
}
