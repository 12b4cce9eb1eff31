import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundBadge } from './RoundBadge';
import type { Tone } from '../../theme';
import type { RoundState } from '../../types/api';
import { formatDueDate } from '../../utils/dueDates';
import { hasDraftConflict, type LocalRound } from '../../utils/rounds';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Chevron, IconTile, ListRow } from '../ui';

const STATE_TONES: Record<RoundState, Tone> = {
  scheduled: 'info',
  in_progress: 'info',
  overdue: 'warning',
  submitted: 'normal',
};

interface Props {
  round: LocalRound;
  /** Shown in a list of several projects. */
  projectName?: string;
  /** Names the assignee, or the submitter of a submitted round. */
  showsAssignee?: boolean;
  isSelected?: boolean;
  /** Defaults to opening the round. */
  onPress?: () => void;
}

export function RoundRow({
  round,
  projectName,
  showsAssignee,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stopCount: count, completeStopCount, submittedAt } = round;
  const stops =
    completeStopCount === null
      ? t('inspections.stopCount', { count })
      : t('inspections.stopProgress', { completeStopCount, count });
  const timing = submittedAt
    ? formatDateTime(submittedAt, round.timeZone)
    : joinDetails(stops, formatDueDate(round));
  const assigneeName =
    showsAssignee && ((round.submitter ?? round.assignee)?.name ?? t('common.unassigned'));
  const needsAttention = round.flagCount > 0 || hasDraftConflict(round);

  return (
    <ListRow
      leading={
        <IconTile icon="clipboard" tone={needsAttention ? 'warning' : STATE_TONES[round.state]} />
      }
      title={round.name}
      subtitle={assigneeName ? timing : joinDetails(timing, projectName)}
      footnote={assigneeName ? joinDetails(assigneeName, projectName) : undefined}
      trailing={<RoundBadge round={round} fallback={<Chevron />} />}
      isSelected={isSelected}
      onPress={onPress ?? (() => navigation.navigate('Round', { roundId: round.id }))}
    />
  );
}
