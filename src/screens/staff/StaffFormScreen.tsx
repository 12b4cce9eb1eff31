import type { ReactNode } from 'react';

export function StaffFormScreen(): ReactNode {
  return null;
}
