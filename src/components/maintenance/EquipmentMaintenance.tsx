import type { ReactNode } from 'react';

import { MaintenanceHistoryCard } from './MaintenanceHistoryCard';
import { MaintenancePlansCard } from './MaintenancePlansCard';
import { StartWindowCard } from './StartWindowCard';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentDetail } from '../../types/api';

export function EquipmentMaintenance({ equipment }: { equipment: EquipmentDetail }): ReactNode {
  const { canManage } = useProfile();
  return (
    <>
      <MaintenanceHistoryCard equipment={equipment} />
      <MaintenancePlansCard equipment={equipment} />
      {canManage && <StartWindowCard equipment={equipment} />}
    </>
  );
}
