import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoundActions } from '../../hooks/inspections/useRoundActions';
import type { RoundDetail } from '../../types/api';
import { Button, ConfirmDialog } from '../ui';

export function DiscardDraftButton({ round }: { round: RoundDetail }): ReactNode {
  const { t } = useTranslation();
  const { discardDraft } = useRoundActions(round);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="link"
        icon="trash-outline"
        label={t('inspections.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('inspections.draft.discardTitle', { name: round.name })}
          message={t('inspections.draft.discardMessage')}
          confirmLabel={t('queue.discard')}
          isDestructive
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
