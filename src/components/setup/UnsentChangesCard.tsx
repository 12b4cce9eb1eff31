import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentSetupActions } from '../../hooks/setup/useUnsentSetupActions';
import { UnsentActionRow } from '../queue/UnsentActionRow';
import { ListCard } from '../ui';

export function UnsentChangesCard(): ReactNode {
  const { t } = useTranslation();
  const unsentActions = useUnsentSetupActions();
  if (unsentActions.length === 0) return null;
  return (
    <ListCard title={t('setup.unsentChanges')}>
      {unsentActions.map((unsentAction) => (
        <UnsentActionRow key={unsentAction.action.id} {...unsentAction} />
      ))}
    </ListCard>
  );
}
