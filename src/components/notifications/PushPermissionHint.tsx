import type { ReactNode } from 'react';

export function PushPermissionHint(): ReactNode {
  return null;
}
