import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from './DiscardDraftButton';
import { StopResults } from './StopResults';
import { useRoundDrafts } from '../../hooks/inspections/useRoundDrafts';
import type { RoundDetail } from '../../types/api';
import { previewResults } from '../../utils/roundAnswers';
import { Column, Dialog, Notice } from '../ui';

/** The user's own answers to a round that someone else has submitted. */
export function UnsentAnswers({ round }: { round: RoundDetail }): ReactNode {
  const { t } = useTranslation();
  const entries = useRoundDrafts(({ drafts }) => drafts[round.id]?.entries);
  const [isOpen, setIsOpen] = useState(false);
  if (!entries) return null;

  return (
    <>
      <Notice
        tone="warning"
        message={t('inspections.draft.conflict', { name: round.submitter?.name })}
        action={{ label: t('inspections.draft.view'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Dialog
          title={t('inspections.draft.title')}
          footer={
            <Column grow>
              <DiscardDraftButton round={round} />
            </Column>
          }
          onClose={() => setIsOpen(false)}
        >
          <StopResults round={previewResults(round, entries)} />
        </Dialog>
      )}
    </>
  );
}
