import type { ReactNode } from 'react';

import type { EquipmentDetail } from '../../types/api';

export function EquipmentMaintenance(_props: { equipment: EquipmentDetail }): ReactNode {
  return null;
}
