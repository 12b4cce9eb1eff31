import { useTranslation } from 'react-i18next';

import type { LabelSelection } from '../../types/api';
import { useWrites } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

export function useEmailLabels(): (selection: LabelSelection, subject: string) => Promise<unknown> {
  const { t } = useTranslation();
  const { email } = useProfile();
  const { submitAction } = useWrites();
  return (body, subject) =>
    submitAction(
      { kind: 'emailLabels', payload: { body }, subject, recordIds: [] },
      t('setup.labels.sent', { email }),
    );
}
