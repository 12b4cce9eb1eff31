import { useState, type ReactNode } from 'react';

import { CorrectionDialog, type CorrectionTarget } from './CorrectionDialog';
import { CorrectionsCard } from './CorrectionsCard';
import { CostCard } from './CostCard';
import { EfficiencyCard } from './EnergyFigures';
import { FlagsCard } from './FlagsCard';
import { IntensityRankingCard } from './IntensityRankingCard';
import { MeterBreakdownCard } from './MeterBreakdownCard';
import { useLayout } from '../../hooks/common/useLayout';
import type { EnergySelection } from '../../hooks/energy/useEnergySelection';
import { useProjects } from '../../hooks/projects/useProjects';
import type { EnergyReport } from '../../types/api';
import { getLastFinishedDay } from '../../utils/energyPeriods';
import { ResponsiveColumns } from '../ui';

interface Props {
  selection: EnergySelection;
  report: EnergyReport;
  onOpenSettings: () => void;
}

/** The cards below the chart. */
export function EnergyDetails({ selection, report, onOpenSettings }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const [correctionTarget, setCorrectionTarget] = useState<CorrectionTarget>();
  const projectCount = useProjects().data?.length ?? 0;
  const hasRanking = selection.type === 'electricity' && projectCount > 1;
  const shownMeters = selection.meter ? [selection.meter] : report.meters;

  function openCorrectionDialog(): void {
    const onlyMeter = shownMeters.length === 1 ? shownMeters[0] : undefined;
    setCorrectionTarget({
      pointId: onlyMeter?.pointId ?? '',
      day: getLastFinishedDay(selection.period, selection.clock.today),
    });
  }

  const costCard = <CostCard report={report} onPress={onOpenSettings} />;
  const correctionsCard = (
    <CorrectionsCard selection={selection} meters={shownMeters} onAdd={openCorrectionDialog} />
  );
  return (
    <>
      <ResponsiveColumns
        first={
          <>
            <FlagsCard
              selection={selection}
              buckets={report.buckets}
              onCorrect={setCorrectionTarget}
            />
            {!isTablet && <EfficiencyCard selection={selection} report={report} />}
            {!isWide && costCard}
            <MeterBreakdownCard selection={selection} meters={report.meters} />
          </>
        }
        second={
          <>
            {isWide && costCard}
            {hasRanking ? <IntensityRankingCard selection={selection} /> : correctionsCard}
          </>
        }
      />
      {hasRanking && correctionsCard}
      {correctionTarget && (
        <CorrectionDialog
          selection={selection}
          meters={report.meters}
          target={correctionTarget}
          onClose={() => setCorrectionTarget(undefined)}
        />
      )}
    </>
  );
}
