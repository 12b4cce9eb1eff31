import type { ReactNode } from 'react';

import { EarlyWarningButtons } from './EarlyWarningButtons';
import { EarlyWarningDetails } from './EarlyWarningDetails';
import { useEarlyWarning } from '../../hooks/earlyWarnings/useEarlyWarnings';
import { DetailPane } from '../shell';
import { isUnavailableError, QueryView } from '../ui';

export function EarlyWarningPane({ warningId }: { warningId: string }): ReactNode {
  const query = useEarlyWarning(warningId);
  return (
    <DetailPane
      footer={
        query.data &&
        !isUnavailableError(query.error) && <EarlyWarningButtons warning={query.data} />
      }
    >
      <QueryView query={query}>{(warning) => <EarlyWarningDetails warning={warning} />}</QueryView>
    </DetailPane>
  );
}
