import { useEffect } from 'react';
import { create } from 'zustand';

import { useProjectClock, type ProjectClock } from './useProjectClock';
import type { EnergyType, MeterConsumption } from '../../types/api';
import { getPeriod, type Period, type PeriodUnit } from '../../utils/energyPeriods';
import { useOpenProjectTab } from '../navigation/useOpenTab';
import { useProfile } from '../session/useProfile';

export type MeterReference = Pick<MeterConsumption, 'pointId' | 'name'>;

interface StoredSelection {
  type: EnergyType;
  unit: PeriodUnit;
  /** A day of the period. Without one, the period follows today. */
  date?: string;
  meter?: MeterReference & { projectId: string };
}

/** What the Energy screen shows. */
export interface EnergySelection {
  projectId: string;
  clock: ProjectClock;
  type: EnergyType;
  period: Period;
  meter: MeterReference | undefined;
  selectType: (type: EnergyType) => void;
  selectUnit: (unit: PeriodUnit) => void;
  selectPeriod: (period: Period) => void;
  selectMeter: (meter: MeterReference | undefined) => void;
}

const DEFAULT_SELECTION: StoredSelection = { type: 'electricity', unit: 'month' };

const useSelectionStore = create<StoredSelection>(() => DEFAULT_SELECTION);

export function useEnergySelection(projectId: string): EnergySelection {
  const clock = useProjectClock(projectId);
  const { type, unit, date, meter } = useSelectionStore();
  // A tab unmounts only with the session, and the next user starts from the default.
  useEffect(() => () => useSelectionStore.setState(DEFAULT_SELECTION, true), []);

  return {
    projectId,
    clock,
    type,
    period: getPeriod(unit, date && date < clock.today ? date : clock.today),
    meter: meter?.projectId === projectId ? meter : undefined,
    selectType: (nextType) => useSelectionStore.setState({ type: nextType, meter: undefined }),
    selectUnit: (nextUnit) => useSelectionStore.setState({ unit: nextUnit }),
    selectPeriod: (period) =>
      useSelectionStore.setState({
        unit: period.unit,
        date: period.to < clock.today ? period.to : undefined,
      }),
    selectMeter: (nextMeter) =>
      useSelectionStore.setState({ meter: nextMeter && { ...nextMeter, projectId } }),
  };
}

/** Returns a handler that opens today's electricity, or none for a role without the Energy tab. */
export function useOpenEnergyToday(projectId: string | undefined): (() => void) | undefined {
  const { canManage } = useProfile();
  const openTab = useOpenProjectTab(projectId);
  if (!canManage) return undefined;
  return () => {
    useSelectionStore.setState({ ...DEFAULT_SELECTION, unit: 'day' }, true);
    openTab('Energy');
  };
}
