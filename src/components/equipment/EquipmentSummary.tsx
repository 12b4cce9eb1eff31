import type { ReactNode } from 'react';

import { SYSTEM_ICONS } from './systemIcons';
import type { EquipmentReference } from '../../types/api';
import { formatLocation } from '../../utils/text';
import { Chevron, Column, IconTile, Row, Text, Touchable } from '../ui';

interface Props {
  equipment: EquipmentReference;
  /** Badges that follow the name. */
  tags?: ReactNode;
  trailing?: ReactNode;
  /** For where the equipment is the subject of the screen. */
  isProminent?: boolean;
  onPress?: () => void;
}

/** The icon, name and location of equipment. */
export function EquipmentSummary({
  equipment,
  tags,
  trailing,
  isProminent,
  onPress,
}: Props): ReactNode {
  const content = (
    <Row>
      <IconTile icon={SYSTEM_ICONS[equipment.systemType]} size="medium" />
      <Column gap="none" grow>
        <Row gap="sm" rowGap="xs" wrap>
          <Text
            variant={isProminent ? 'heading' : 'bodyStrong'}
            role={isProminent ? 'heading' : undefined}
          >
            {equipment.name}
          </Text>
          {tags}
        </Row>
        <Text variant="detail">{formatLocation(equipment)}</Text>
      </Column>
      {onPress && !trailing && <Chevron />}
    </Row>
  );
  return (
    <Row>
      <Column grow>{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Column>
      {trailing}
    </Row>
  );
}
