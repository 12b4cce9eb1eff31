import type { ReactNode } from 'react';

export function InspectionsScreen(): ReactNode {
  return null;
}
