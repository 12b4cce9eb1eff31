import type { ReactNode } from 'react';

import { Row } from './Flex';
import { Text } from './Text';
import { colors } from '../../theme';

interface Props {
  value: string;
  unit?: string;
  color?: string;
}

/** A large number with its unit. */
export function Figure({ value, unit, color }: Props): ReactNode {
  return (
    <Row gap="xs" align="baseline" wrap>
      <Text variant="title" color={color} isTabular>
        {value}
      </Text>
      {Boolean(unit) && <Text color={color ?? colors.textOnTint}>{unit}</Text>}
    </Row>
  );
}
