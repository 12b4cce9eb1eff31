import type { ReactNode } from 'react';

export function PasswordSettings(): ReactNode {
  return null;
}
