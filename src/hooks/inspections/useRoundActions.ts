import { useTranslation } from 'react-i18next';

import { useRoundDrafts } from './useRoundDrafts';
import { useAccount } from '../../context/AccountContext';
import type { RoundDetail, StaffReference } from '../../types/api';
import { buildSubmission, EMPTY_ENTRIES, type RoundEntries } from '../../utils/roundAnswers';
import { selectRoundActions } from '../../utils/rounds';
import { getServerInstant } from '../../utils/serverClock';
import { useWrites } from '../queue/useQueue';

interface RoundActions {
  assignRound: (assignee: StaffReference | null) => Promise<void>;
  /** Creates the draft, and claims the round if it has no assignee. */
  startRound: () => Promise<void>;
  submitRound: (entries: RoundEntries) => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function useRoundActions(round: RoundDetail): RoundActions {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const { enqueueAction, submitAction } = useWrites();
  const saveDraft = useRoundDrafts((state) => state.saveDraft);
  const removeDraft = useRoundDrafts((state) => state.removeDraft);
  const { id, name: subject } = round;
  const path = { id };

  async function discardFailedActions(): Promise<void> {
    for (const action of selectRoundActions(queue.actions, id)) {
      if (action.status === 'failed') await queue.discard(action.id);
    }
  }

  return {
    async assignRound(assignee) {
      await submitAction(
        { kind: 'assignRound', payload: { path, assignee }, subject, recordIds: [id] },
        assignee
          ? t('inspections.assigned', { name: assignee.name })
          : t('inspections.assigneeRemoved'),
      );
    },
    async startRound() {
      // `useRound` replaces this snapshot with the latest one from the server.
      await saveDraft({ snapshot: { round, fetchedAt: 0 }, entries: EMPTY_ENTRIES });
      const body = { performedAt: getServerInstant() };
      // Without `recordIds`, a refused start blocks nothing. The server needs none for a submission.
      await enqueueAction({ kind: 'startRound', payload: { path, body }, subject, recordIds: [] });
    },
    async submitRound(entries) {
      const body = { ...buildSubmission(round, entries), performedAt: getServerInstant() };
      const imageIds = body.results.flatMap(({ photos = [] }) => photos);
      // This submission supersedes them, and would otherwise wait behind them.
      await discardFailedActions();
      await enqueueAction(
        { kind: 'submitRound', payload: { path, body }, subject, recordIds: [id], imageIds },
        t('inspections.roundSubmitted'),
      );
    },
    async discardDraft() {
      await discardFailedActions();
      await removeDraft(id);
    },
  };
}
