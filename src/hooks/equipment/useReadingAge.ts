import { useTranslation } from 'react-i18next';

import type { ReadingRead } from '../../types/api';
import { formatDuration, MINUTE_MS, SECOND_MS } from '../../utils/time';
import { useNow } from '../common/useNow';

const STALE_AGE_MS = 2 * MINUTE_MS;

interface ReadingAge {
  isStale: boolean;
  /** Such as "8 s ago" or "Stale · 4 min". */
  ageText: string;
}

export function useReadingAge(reading: ReadingRead | undefined): ReadingAge {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  if (!reading) return { isStale: false, ageText: t('equipment.point.noData') };

  const ageMs = now - Date.parse(reading.ts);
  const isStale = ageMs > STALE_AGE_MS;
  const duration = formatDuration(ageMs);
  return {
    isStale,
    ageText: t(isStale ? 'equipment.point.stale' : 'common.time.ago', { duration }),
  };
}
