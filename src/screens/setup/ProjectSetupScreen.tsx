import type { ReactNode } from 'react';

export function ProjectSetupScreen(): ReactNode {
  return null;
}
