import type { ReactNode } from 'react';

import { StatusBadge } from './StatusBadge';
import { SYSTEM_ICONS } from './systemIcons';
import type { EquipmentRead } from '../../types/api';
import { formatFloor, joinDetails } from '../../utils/text';
import { IconTile, ListRow, type ListRowProps } from '../ui';

interface Props extends Partial<ListRowProps> {
  equipment: EquipmentRead;
  /** Shown in a list of several projects. */
  projectName?: string;
}

export function EquipmentRow({ equipment, projectName, ...row }: Props): ReactNode {
  const { name, code, floor, room, systemType, status, isMonitored } = equipment;
  return (
    <ListRow
      leading={<IconTile icon={SYSTEM_ICONS[systemType]} />}
      title={name}
      subtitle={joinDetails(code, projectName ?? `${formatFloor(floor)} ${room}`)}
      trailing={<StatusBadge status={status} isMonitored={isMonitored} />}
      {...row}
    />
  );
}
