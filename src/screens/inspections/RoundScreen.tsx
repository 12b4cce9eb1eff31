import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButtons, useHasRoundButtons } from '../../components/inspections/RoundButtons';
import { RoundDetails } from '../../components/inspections/RoundDetails';
import { RoundRunner } from '../../components/inspections/RoundRunner';
import { Screen, ScreenScroll } from '../../components/shell';
import { QueryView } from '../../components/ui';
import { useRound } from '../../hooks/inspections/useRound';
import { useRoundDrafts } from '../../hooks/inspections/useRoundDrafts';
import type { RouteProps } from '../../navigation/types';

export function RoundScreen({ route }: RouteProps<'Round'>): ReactNode {
  const { t } = useTranslation();
  const { roundId } = route.params;
  const query = useRound(roundId);
  const entries = useRoundDrafts(({ drafts }) => drafts[roundId]?.entries);
  const hasButtons = useHasRoundButtons(query);
  const round = query.data;
  if (round && entries && round.state !== 'submitted')
    return <RoundRunner round={round} entries={entries} />;

  return (
    <Screen
      title={round?.name ?? t('inspections.round')}
      subtitle={round?.projectName}
      footer={hasButtons && round && <RoundButtons round={round} />}
    >
      <ScreenScroll layout="form" onRefresh={query.refetch}>
        <QueryView query={query}>{(data) => <RoundDetails round={data} />}</QueryView>
      </ScreenScroll>
    </Screen>
  );
}
