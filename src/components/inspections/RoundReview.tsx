import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from './DiscardDraftButton';
import { FlagList } from './FlagList';
import { StopMarker } from './StopMarker';
import { useRoundEditor } from '../../hooks/inspections/useRoundEditor';
import type { RoundDetail } from '../../types/api';
import { formatNumber, sumBy } from '../../utils/numbers';
import {
  countCompleteStops,
  previewResults,
  type RoundEntries,
  type StopProgress,
} from '../../utils/roundAnswers';
import { joinDetails } from '../../utils/text';
import { Card, Column, ListCard, ListRow, Notice, Row, Statistic } from '../ui';

interface Props {
  round: RoundDetail;
  entries: RoundEntries;
  progress: readonly StopProgress[];
}

/** The last step of the runner: what is missing, and what is flagged. */
export function RoundReview({ round, entries, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { openStop } = useRoundEditor(round.id);
  const preview = previewResults(round, entries);
  const incompleteStops = progress.filter(({ isComplete }) => !isComplete);
  const missingCount = sumBy(incompleteStops, ({ missingItems }) => missingItems.length);
  const totals = [
    {
      label: t('inspections.review.stops'),
      value: countCompleteStops(progress),
      unit: `/ ${progress.length}`,
    },
    { label: t('inspections.review.flags'), value: preview.flagCount },
    {
      label: t('inspections.review.photos'),
      value: sumBy(preview.results, ({ photos }) => photos.length),
    },
  ];

  return (
    <>
      <Card>
        <Row align="flex-start">
          {totals.map((total) => (
            <Column key={total.label} grow>
              <Statistic {...total} value={formatNumber(total.value)} />
            </Column>
          ))}
        </Row>
        {missingCount > 0 ? (
          <Notice
            tone="warning"
            message={t('inspections.review.missingCount', { count: missingCount })}
          />
        ) : (
          <Notice tone="normal" message={t('inspections.review.ready')} />
        )}
      </Card>
      {missingCount > 0 && (
        <ListCard title={t('inspections.review.missing')}>
          {incompleteStops.map(({ stop, index, missingItems }) => (
            <ListRow
              key={stop.equipmentId}
              leading={<StopMarker index={index} />}
              title={stop.equipment.name}
              subtitle={joinDetails(...missingItems.map(({ label }) => label))}
              onPress={() => openStop(index)}
            />
          ))}
        </ListCard>
      )}
      <FlagList round={preview} />
      <DiscardDraftButton round={round} />
    </>
  );
}
