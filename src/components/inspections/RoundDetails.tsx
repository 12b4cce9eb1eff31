import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlagList } from './FlagList';
import { RoundBadge } from './RoundBadge';
import { StopMarker } from './StopMarker';
import { StopResults } from './StopResults';
import { UnsentAnswers } from './UnsentAnswers';
import type { RoundDetail } from '../../types/api';
import { hasDraftConflict, type LocalRound } from '../../utils/rounds';
import { formatLocation, joinDetails } from '../../utils/text';
import { formatDateTime, formatLocalDate } from '../../utils/time';
import { Badge, Card, LabelledValue, ListCard, ListRow, Notice, ProgressBar, Row } from '../ui';

interface Props {
  round: LocalRound<RoundDetail>;
}

/** A round, read-only: its route before the submission, and its results afterwards. */
export function RoundDetails({ round }: Props): ReactNode {
  const { t } = useTranslation();
  if (round.state === 'submitted') {
    return (
      <>
        {hasDraftConflict(round) && <UnsentAnswers round={round} />}
        <RoundFacts round={round} />
        <FlagList round={round} />
        <StopResults round={round} title={t('inspections.answers')} />
      </>
    );
  }
  return (
    <>
      {round.withdrawnAt !== null && <Notice message={t('inspections.withdrawn')} />}
      <RoundFacts round={round} />
      <ListCard title={t('inspections.route')}>
        {round.stops.map(({ equipment }, index) => (
          <ListRow
            key={equipment.id}
            leading={<StopMarker index={index} />}
            title={equipment.name}
            subtitle={joinDetails(equipment.code, formatLocation(equipment))}
          />
        ))}
      </ListCard>
    </>
  );
}

function RoundFacts({ round }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone, startedAt, submittedAt, completeStopCount, stopCount: count } = round;
  const progress =
    completeStopCount !== null && t('inspections.stopProgress', { completeStopCount, count });

  return (
    <Card>
      <Row gap="sm" wrap>
        <RoundBadge
          round={round}
          fallback={<Badge tone="info" icon="calendar" label={t('inspections.notStarted')} />}
        />
        {round.isLate && <Badge tone="warning" icon="time" label={t('inspections.late')} />}
        <Badge tone="offline" icon="repeat" label={t(`inspections.frequency.${round.frequency}`)} />
      </Row>
      {round.submitter ? (
        <LabelledValue label={t('inspections.facts.submitter')} value={round.submitter.name} />
      ) : (
        <LabelledValue
          label={t('inspections.facts.assignee')}
          value={round.assignee?.name ?? t('common.unassigned')}
        />
      )}
      <LabelledValue
        label={t('inspections.facts.due')}
        value={formatLocalDate(round.dueDate, timeZone)}
      />
      {startedAt && (
        <LabelledValue
          label={t('inspections.facts.started')}
          value={formatDateTime(startedAt, timeZone)}
        />
      )}
      {submittedAt && (
        <LabelledValue
          label={t('inspections.facts.submitted')}
          value={formatDateTime(submittedAt, timeZone)}
        />
      )}
      {!submittedAt && progress && (
        <>
          <LabelledValue label={t('inspections.facts.progress')} value={progress} />
          <ProgressBar label={progress} value={completeStopCount} total={count} />
        </>
      )}
    </Card>
  );
}
