import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoundActions } from '../../hooks/inspections/useRoundActions';
import type { RoundDetail } from '../../types/api';
import { DestructiveButton } from '../ui';

export function DiscardDraftButton({ round }: { round: RoundDetail }): ReactNode {
  const { t } = useTranslation();
  const { discardDraft } = useRoundActions(round);
  return (
    <DestructiveButton
      label={t('inspections.draft.discard')}
      title={t('inspections.draft.discardTitle', { name: round.name })}
      message={t('inspections.draft.discardMessage')}
      confirmLabel={t('queue.discard')}
      onConfirm={discardDraft}
    />
  );
}
