import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentActionRow } from './UnsentActionRow';
import { useUnsentActions } from '../../hooks/queue/useUnsentActions';
import { IconTile, ListCard, ListRow } from '../ui';

export function QueueCard(): ReactNode {
  const { t } = useTranslation();
  const unsentActions = useUnsentActions();
  return (
    <ListCard title={t('queue.title')}>
      {unsentActions.map((unsentAction) => (
        <UnsentActionRow key={unsentAction.action.id} {...unsentAction} />
      ))}
      {unsentActions.length === 0 && (
        <ListRow
          leading={<IconTile icon="cloud-done" tone="normal" />}
          title={t('queue.emptyTitle')}
          subtitle={t('queue.emptyMessage')}
        />
      )}
    </ListCard>
  );
}
