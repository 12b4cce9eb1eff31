import { useTranslation } from 'react-i18next';

import type { EarlyWarningRead } from '../../types/api';
import { formatWarningTitle } from '../../utils/earlyWarnings';
import { joinDetails } from '../../utils/text';
import { useWrites } from '../queue/useQueue';

export function useDismissWarning(): (warning: EarlyWarningRead) => Promise<void> {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return async (warning) => {
    await submitAction(
      {
        kind: 'dismissEarlyWarning',
        payload: { path: { id: warning.id } },
        subject: joinDetails(formatWarningTitle(warning), warning.equipment.name),
        recordIds: [warning.id],
      },
      t('earlyWarnings.dismissedToast'),
    );
  };
}
