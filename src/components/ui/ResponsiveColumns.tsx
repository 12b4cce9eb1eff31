import type { ReactNode } from 'react';

import { Column } from './Flex';
import { useLayout } from '../../hooks/common/useLayout';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** The width of the second column, relative to the first. */
  secondWeight?: number;
}

/** Two columns of cards in a wide window, and one in a narrower window. */
export function ResponsiveColumns({ first, second, secondWeight = 1 }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const gap = isTablet ? 'lg' : 'md';
  // One tree serves both layouts, so that a rotation keeps the state of the cards.
  return (
    <Column gap={gap} style={isWide && { flexDirection: 'row' }}>
      <Column gap={gap} grow={isWide}>
        {first}
      </Column>
      <Column gap={gap} style={isWide && { flex: secondWeight }}>
        {second}
      </Column>
    </Column>
  );
}
