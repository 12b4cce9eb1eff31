import type { ReactNode } from 'react';

export function ProjectFormScreen(): ReactNode {
  return null;
}
