import { useState } from 'react';

import type { ScreenParams } from '../../navigation/types';
import type { Severity } from '../../types/api';
import { useNewParams } from '../navigation/useNewParams';

interface AlarmFilters {
  isHistory: boolean;
  severity: Severity | undefined;
  setIsHistory: (isHistory: boolean) => void;
  setSeverity: (severity: Severity | undefined) => void;
}

/** Holds the filters of the alarm list. New `params` reset them to all open alarms. */
export function useAlarmFilters(params: ScreenParams['Alarms']): AlarmFilters {
  const [isHistory, setIsHistory] = useState(false);
  const [severity, setSeverity] = useState<Severity>();
  useNewParams(params, () => {
    setIsHistory(false);
    setSeverity(undefined);
  });
  return { isHistory, severity, setIsHistory, setSeverity };
}
