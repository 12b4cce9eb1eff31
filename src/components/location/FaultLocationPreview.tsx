import type { ReactNode } from 'react';

import type { EquipmentReference } from '../../types/api';

export function FaultLocationPreview(_props: { equipment: EquipmentReference }): ReactNode {
  return null;
}
