import type { ReactNode } from 'react';

export function PushBanner(): ReactNode {
  return null;
}
