import type { ReactNode } from 'react';

export function EarlyWarningDetailScreen(): ReactNode {
  return null;
}
