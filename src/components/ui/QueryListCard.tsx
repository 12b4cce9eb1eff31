import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListCard } from './Card';
import { isUnavailableError } from './ErrorState';
import { ListRow } from './ListRow';
import { Skeleton } from './Skeleton';
import type { QueryState } from '../../types/queries';
import { getFailure } from '../../utils/errors';

interface Props extends ComponentProps<typeof ListCard> {
  query: QueryState<unknown>;
}

/** A `ListCard` for a secondary query, whose loading and error states take a single row. */
export function QueryListCard({
  query: { data, error, refetch },
  children,
  ...card
}: Props): ReactNode {
  const { t } = useTranslation();
  // The screen's main query reports a record that is gone.
  if (isUnavailableError(error)) return null;

  const isOffline = getFailure(error).code === 'network';
  const fallback = error ? (
    <ListRow
      title={t(isOffline ? 'common.states.offlineTitle' : 'common.states.errorTitle')}
      trailing={<Button variant="link" label={t('common.retry')} onPress={refetch} />}
    />
  ) : (
    <Skeleton rowCount={1} />
  );
  return <ListCard {...card}>{data === undefined ? fallback : children}</ListCard>;
}
