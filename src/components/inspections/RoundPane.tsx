import type { ReactNode } from 'react';

import { RoundButtons, useHasRoundButtons } from './RoundButtons';
import { RoundDetails } from './RoundDetails';
import { useRound } from '../../hooks/inspections/useRound';
import { colors } from '../../theme';
import { DetailPane } from '../shell';
import { Column, QueryView, Text } from '../ui';

export function RoundPane({ roundId }: { roundId: string }): ReactNode {
  const query = useRound(roundId);
  const hasButtons = useHasRoundButtons(query);
  return (
    <DetailPane footer={hasButtons && query.data && <RoundButtons round={query.data} />}>
      <QueryView query={query}>
        {(round) => (
          <Column gap="lg">
            <Column gap="none">
              <Text variant="heading" role="heading">
                {round.name}
              </Text>
              <Text color={colors.textSecondary}>{round.projectName}</Text>
            </Column>
            <RoundDetails round={round} />
          </Column>
        )}
      </QueryView>
    </DetailPane>
  );
}
