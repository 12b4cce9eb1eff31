import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoundActions } from '../../hooks/inspections/useRoundActions';
import { useProfile } from '../../hooks/session/useProfile';
import { showErrorToast } from '../../stores/toastStore';
import type { RoundDetail, StaffReference } from '../../types/api';
import type { QueryState } from '../../types/queries';
import type { LocalRound } from '../../utils/rounds';
import { AssigneePickerDialog } from '../pickers/AssigneePickerDialog';
import { Button, isUnavailableError } from '../ui';

export function useHasRoundButtons({ data: round, error }: QueryState<LocalRound>): boolean {
  const { userId, canManage } = useProfile();
  if (!round || round.state === 'submitted' || isUnavailableError(error)) return false;
  return canManage || round.completeStopCount !== null || (round.assigneeId ?? userId) === userId;
}

export function RoundButtons({ round }: { round: LocalRound<RoundDetail> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, canManage } = useProfile();
  const { assignRound, startRound } = useRoundActions(round);
  const [isPicking, setIsPicking] = useState(false);
  const [isAssigning, setIsAssigning] = useState(false);
  const hasDraft = round.completeStopCount !== null;
  const isPerformer = !canManage || hasDraft || round.assigneeId === userId;

  function changeAssignee(assignee: StaffReference | null): void {
    setIsAssigning(true);
    void assignRound(assignee)
      .catch(showErrorToast)
      .finally(() => setIsAssigning(false));
  }

  async function openRunner(): Promise<void> {
    if (!hasDraft) await startRound();
    navigation.navigate('Round', { roundId: round.id });
  }

  return (
    <>
      {canManage && (
        <Button
          variant={isPerformer ? 'secondary' : 'primary'}
          icon="person-add-outline"
          label={t(round.assigneeId ? 'inspections.reassign' : 'inspections.assign')}
          isBusy={isAssigning}
          onPress={() => setIsPicking(true)}
          grow
        />
      )}
      <Button
        variant={isPerformer ? 'primary' : 'secondary'}
        icon="play"
        label={t(hasDraft ? 'inspections.continueRound' : 'inspections.actions.start')}
        onPress={openRunner}
        grow
      />
      {isPicking && (
        <AssigneePickerDialog
          projectId={round.projectId}
          selectedUserId={round.assigneeId}
          onSelect={changeAssignee}
          onUnassign={round.assigneeId ? () => changeAssignee(null) : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
