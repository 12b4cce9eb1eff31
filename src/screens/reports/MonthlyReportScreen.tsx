import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../components/energy/PeriodStepper';
import { AlarmsBySystemCard, TopEquipmentCard } from '../../components/reports/AlarmReportCards';
import { MonthlyEnergyCard } from '../../components/reports/MonthlyEnergyCard';
import { PunctualityCard } from '../../components/reports/PunctualityCard';
import { TechnicianWorkCard } from '../../components/reports/TechnicianWorkCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { Button, Notice, QueryView, ResponsiveColumns, StatisticTiles } from '../../components/ui';
import { useLayout } from '../../hooks/common/useLayout';
import { useProjectClock } from '../../hooks/energy/useProjectClock';
import { useProject } from '../../hooks/projects/useProjects';
import { useEmailReport, useMonthlyReport } from '../../hooks/reports/useMonthlyReport';
import type { RouteProps } from '../../navigation/types';
import type { MonthlyReport } from '../../types/api';
import { getPeriod, type Period } from '../../utils/energyPeriods';
import { formatNumber } from '../../utils/numbers';
import { formatMedianDuration } from '../../utils/reportFormats';
import { formatRecentTime } from '../../utils/time';

export function MonthlyReportScreen({ route }: RouteProps<'MonthlyReport'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
  const project = useProject(projectId);
  const { today, timeZone } = useProjectClock(projectId);
  const [month, setMonth] = useState(() => getPeriod('month', today));
  const query = useMonthlyReport(projectId, month);
  const emailReport = useEmailReport(projectId, month);
  const emailButton = (
    <Button icon="mail-outline" label={t('reports.email')} onPress={emailReport} grow={!isTablet} />
  );

  return (
    <Screen
      title={t('reports.title')}
      subtitle={project?.name}
      toolbar={<PeriodStepper period={month} today={today} onChange={setMonth} grow={!isWide} />}
      actions={isTablet && emailButton}
      footer={!isTablet && emailButton}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {(report) => <ReportContent report={report} month={month} timeZone={timeZone} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

interface ContentProps {
  report: MonthlyReport;
  month: Period;
  timeZone: string;
}

function ReportContent({ report, month, timeZone }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { alarms } = report;
  return (
    <>
      {report.isUnfinished && (
        <Notice
          icon="time"
          message={t('reports.unfinished', {
            time: formatRecentTime(report.generatedAt, timeZone),
          })}
        />
      )}
      <StatisticTiles
        items={[
          { label: t('reports.alarmCount'), value: formatNumber(alarms.alarmCount) },
          { label: t('reports.unresolvedCount'), value: formatNumber(alarms.unresolvedCount) },
          {
            label: t('reports.medianAcknowledge'),
            ...formatMedianDuration(alarms.medianAcknowledgeSec),
          },
          { label: t('reports.medianResolve'), ...formatMedianDuration(alarms.medianResolveSec) },
        ]}
      />
      <ResponsiveColumns
        first={<PunctualityCard label={t('reports.ordersOnTime')} counts={report.workOrders} />}
        second={<PunctualityCard label={t('reports.roundsOnTime')} counts={report.rounds} />}
      />
      <ResponsiveColumns
        first={
          <>
            <AlarmsBySystemCard systems={alarms.systems} />
            <TopEquipmentCard topEquipment={alarms.topEquipment} />
          </>
        }
        second={
          <>
            <MonthlyEnergyCard energy={report.energy} month={month} />
            <TechnicianWorkCard technicians={report.technicians} />
          </>
        }
      />
    </>
  );
}
