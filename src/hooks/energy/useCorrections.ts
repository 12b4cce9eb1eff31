import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EnergyScope } from './useEnergy';
import { listEnergyCorrections, listEnergyCorrectionsQueryKey } from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { EnergyCorrectionCreate } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { applyCorrectionActions, type LocalCorrection } from '../../utils/energyActions';
import { formatPeriodName, getPeriod } from '../../utils/energyPeriods';
import { joinDetails } from '../../utils/text';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';

interface CorrectionActions {
  createCorrection: (
    values: EnergyCorrectionCreate,
    meterName: string | undefined,
  ) => Promise<unknown>;
  revertCorrection: (correction: LocalCorrection, meterName: string) => Promise<unknown>;
}

/** Returns the corrections in `period` of all the meters of `type`. */
export function useCorrections({
  projectId,
  type,
  period,
}: EnergyScope): QueryState<LocalCorrection[]> {
  const filters = { projectId, type, from: period.from, to: period.to };
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: listEnergyCorrectionsQueryKey({ query: filters }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listEnergyCorrections({ query: { ...filters, ...page }, signal })),
  });
  const actions = useUnreflectedActions(dataUpdatedAt);
  return { data: data && applyCorrectionActions(data, actions, period), error, refetch };
}

export function useCorrectionActions(): CorrectionActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  function describeTarget(
    { pointId, day }: EnergyCorrectionCreate,
    meterName: string | undefined,
  ): { subject: string; recordIds: string[] } {
    return {
      subject: joinDetails(meterName, formatPeriodName(getPeriod('day', day))),
      recordIds: [`${pointId}/${day}`],
    };
  }

  return {
    createCorrection: (body, meterName) =>
      submitAction(
        { kind: 'createEnergyCorrection', payload: { body }, ...describeTarget(body, meterName) },
        t('energy.corrections.saved'),
      ),
    revertCorrection: (correction, meterName) =>
      submitAction(
        {
          kind: 'revertEnergyCorrection',
          payload: { path: { id: correction.id } },
          ...describeTarget(correction, meterName),
        },
        t('energy.corrections.revertSaved'),
      ),
  };
}
