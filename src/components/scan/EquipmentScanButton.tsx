import type { ReactNode } from 'react';

export function EquipmentScanButton(_props: { variant: 'link' | 'inverse' }): ReactNode {
  return null;
}
