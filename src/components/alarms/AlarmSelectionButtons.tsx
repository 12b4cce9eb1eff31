import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlarmActions } from '../../hooks/alarms/useAlarmActions';
import type { AlarmSelection } from '../../hooks/alarms/useAlarmSelection';
import type { AlarmSummary } from '../../types/api';
import { Button } from '../ui';

interface Props {
  selection: AlarmSelection;
  onResolve: (alarms: AlarmSummary[]) => void;
}

export function AlarmSelectionButtons({
  selection: { checkedAlarms, endSelection },
  onResolve,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { acknowledgeAlarms } = useAlarmActions();
  const activeAlarms = checkedAlarms.filter(({ state }) => state === 'active');

  return (
    <>
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('alarms.acknowledge')}
        isDisabled={activeAlarms.length === 0}
        onPress={() => acknowledgeAlarms(activeAlarms).then(endSelection)}
        grow
      />
      <Button
        label={t('alarms.resolve')}
        isDisabled={checkedAlarms.length === 0}
        onPress={() => onResolve(checkedAlarms)}
        grow
      />
    </>
  );
}
