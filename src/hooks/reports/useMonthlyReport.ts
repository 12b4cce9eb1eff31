import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getMonthlyReportOptions } from '../../services/api';
import type { MonthlyReport, ReportSelection } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { formatPeriod, type Period } from '../../utils/energyPeriods';
import { joinDetails } from '../../utils/text';
import { parseLocalDate } from '../../utils/time';
import { useProject } from '../projects/useProjects';
import { useWrites } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

function buildSelection(projectId: string, month: Period): ReportSelection {
  return { projectId, month: parseLocalDate(month.from).format('YYYY-MM') };
}

export function useMonthlyReport(projectId: string, month: Period): QueryState<MonthlyReport> {
  return useQuery({
    ...getMonthlyReportOptions({ query: buildSelection(projectId, month) }),
    staleTime: 0,
  });
}

export function useEmailReport(projectId: string, month: Period): () => Promise<unknown> {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  const { email } = useProfile();
  const project = useProject(projectId);
  return () =>
    submitAction(
      {
        kind: 'emailMonthlyReport',
        payload: { body: buildSelection(projectId, month) },
        subject: joinDetails(project?.name, formatPeriod(month)),
        recordIds: [],
      },
      t('reports.emailed', { email }),
    );
}
