import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getOpeningHoursOptions,
  listEnergyRates,
  listEnergyRatesQueryKey,
} from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { EnergyRateCreate, OpeningHoursUpdate } from '../../types/api';
import type { QueryState } from '../../types/queries';
import {
  applyOpeningHoursActions,
  applyRateActions,
  type LocalOpeningHours,
  type LocalRate,
} from '../../utils/energyActions';
import { formatRate } from '../../utils/energySettings';
import { joinDetails } from '../../utils/text';
import { useProject } from '../projects/useProjects';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';

interface EnergySettingsActions {
  saveOpeningHours: (hours: OpeningHoursUpdate) => Promise<unknown>;
  createRate: (rate: EnergyRateCreate) => Promise<unknown>;
  deleteRate: (rate: LocalRate) => Promise<unknown>;
}

export function useOpeningHours(projectId: string): QueryState<LocalOpeningHours> {
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    getOpeningHoursOptions({ path: { id: projectId } }),
  );
  const actions = useUnreflectedActions(dataUpdatedAt);
  return { data: data && applyOpeningHoursActions(data, actions, projectId), error, refetch };
}

export function useRates(projectId: string): QueryState<LocalRate[]> {
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: listEnergyRatesQueryKey({ query: { projectId } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listEnergyRates({ query: { projectId, ...page }, signal })),
  });
  const actions = useUnreflectedActions(dataUpdatedAt);
  return { data: data && applyRateActions(data, actions, projectId), error, refetch };
}

export function useEnergySettingsActions(projectId: string): EnergySettingsActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  const projectName = useProject(projectId)?.name ?? t('common.project');

  function describeRate(rate: EnergyRateCreate): { subject: string; recordIds: string[] } {
    return {
      subject: joinDetails(projectName, formatRate(rate)),
      recordIds: [`${projectId}/${rate.type}/${rate.kind}/${rate.startsOn}`],
    };
  }

  return {
    saveOpeningHours: (body) =>
      submitAction(
        {
          kind: 'setOpeningHours',
          payload: { path: { id: projectId }, body },
          subject: projectName,
          recordIds: [`${projectId}/openingHours`],
        },
        t('common.saved'),
      ),
    createRate: (body) =>
      submitAction(
        { kind: 'createEnergyRate', payload: { body }, ...describeRate(body) },
        t('common.saved'),
      ),
    deleteRate: (rate) =>
      submitAction(
        { kind: 'deleteEnergyRate', payload: { path: { id: rate.id } }, ...describeRate(rate) },
        t('energy.rates.deleted'),
      ),
  };
}
