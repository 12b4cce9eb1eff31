import type { ReactNode } from 'react';

export function ThresholdsScreen(): ReactNode {
  return null;
}
