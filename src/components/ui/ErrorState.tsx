import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { getErrorText, getFailure } from '../../utils/errors';

/** Returns whether `error` means that the record was deleted or is no longer permitted. */
export function isUnavailableError(error: unknown): boolean {
  const { status } = getFailure(error);
  return status === 404 || status === 403;
}

interface Props {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const action = {
    variant: 'secondary',
    icon: 'refresh',
    label: t('common.retry'),
    onPress: onRetry,
  } as const;

  if (isUnavailableError(error)) {
    return (
      <EmptyState
        icon="eye-off"
        tone="offline"
        title={t('common.states.goneTitle')}
        message={t('common.states.goneMessage')}
      />
    );
  }
  if (getFailure(error).code === 'network') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="offline"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="alarm"
      title={t('common.states.errorTitle')}
      message={getErrorText(error)}
      action={action}
    />
  );
}
