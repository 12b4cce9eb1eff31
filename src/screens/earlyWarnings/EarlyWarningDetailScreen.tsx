import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EarlyWarningButtons } from '../../components/earlyWarnings/EarlyWarningButtons';
import { EarlyWarningDetails } from '../../components/earlyWarnings/EarlyWarningDetails';
import { Screen, ScreenScroll } from '../../components/shell';
import { Card, isUnavailableError, QueryView } from '../../components/ui';
import { useEarlyWarning } from '../../hooks/earlyWarnings/useEarlyWarnings';
import type { RouteProps } from '../../navigation/types';

export function EarlyWarningDetailScreen({ route }: RouteProps<'EarlyWarningDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useEarlyWarning(route.params.earlyWarningId);

  return (
    <Screen
      title={t('earlyWarnings.warning')}
      footer={
        query.data &&
        !isUnavailableError(query.error) && <EarlyWarningButtons warning={query.data} />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {(warning) => (
            <Card>
              <EarlyWarningDetails warning={warning} />
            </Card>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
