import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatchState({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.states.noMatchTitle')}
      message={t('common.states.noMatchMessage')}
      action={{
        variant: 'secondary',
        label: t('common.states.clearFilters'),
        onPress: onClearFilters,
      }}
    />
  );
}
