import { getLocalDate, MINUTE_MS } from '../../utils/time';
import { useNow } from '../common/useNow';
import { useTimeZone } from '../projects/useProjects';

export interface ProjectClock {
  now: number;
  today: string;
  timeZone: string;
}

export function useProjectClock(projectId: string): ProjectClock {
  const timeZone = useTimeZone(projectId);
  const now = useNow(MINUTE_MS);
  return { now, today: getLocalDate(now, timeZone), timeZone };
}
