import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDismissWarning } from '../../hooks/earlyWarnings/useDismissWarning';
import {
  formatWarningSentence,
  formatWarningTitle,
  type LocalEarlyWarning,
} from '../../utils/earlyWarnings';
import { Button } from '../ui';

export function EarlyWarningButtons({ warning }: { warning: LocalEarlyWarning }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissWarning = useDismissWarning();

  const openWorkOrderForm = (): void =>
    navigation.navigate('WorkOrderForm', {
      projectId: warning.projectId,
      equipment: warning.equipment,
      title: formatWarningTitle(warning),
      description: formatWarningSentence(warning),
    });

  return (
    <>
      <Button
        icon="construct-outline"
        label={t('workOrders.actions.create')}
        onPress={openWorkOrderForm}
        grow
      />
      {!warning.isDismissed && warning.endedAt === null && (
        <Button
          variant="secondary"
          label={t('earlyWarnings.dismiss')}
          onPress={() => dismissWarning(warning)}
        />
      )}
    </>
  );
}
