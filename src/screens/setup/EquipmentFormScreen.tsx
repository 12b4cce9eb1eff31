import type { ReactNode } from 'react';

export function EquipmentFormScreen(): ReactNode {
  return null;
}
