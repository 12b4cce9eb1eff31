import type { ReactNode } from 'react';

export function EquipmentSetupScreen(): ReactNode {
  return null;
}
