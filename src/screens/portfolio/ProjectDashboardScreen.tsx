import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnergyTodayCard } from '../../components/energy/EnergyTodayCard';
import { RoundsTodayCard } from '../../components/inspections/RoundsTodayCard';
import { BuildingTree } from '../../components/portfolio/BuildingTree';
import { LatestAlarmsCard } from '../../components/portfolio/LatestAlarmsCard';
import { StatusTiles } from '../../components/portfolio/StatusTiles';
import { SetupGuide } from '../../components/setup/SetupGuide';
import { HeaderButton, Screen, ScreenScroll } from '../../components/shell';
import { QueryView, ResponsiveColumns, Row } from '../../components/ui';
import { WorkOrdersCard } from '../../components/workOrders/WorkOrdersCard';
import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useDashboard, usePortfolio } from '../../hooks/projects/usePortfolio';
import { useProfile } from '../../hooks/session/useProfile';
import type { RouteProps } from '../../navigation/types';
import { formatMeasurement } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatTime, SECOND_MS } from '../../utils/time';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export function ProjectDashboardScreen({
  navigation,
  route,
}: RouteProps<'ProjectDashboard'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { isAdmin, canManage } = useProfile();
  const project = usePortfolio().data?.find(({ id }) => id === projectId);
  const query = useDashboard(projectId);
  const openTab = useOpenProjectTab(projectId);
  const now = useNow(CLOCK_INTERVAL_MS);

  return (
    <Screen
      title={project?.name ?? t('common.project')}
      subtitle={
        project &&
        joinDetails(
          project.city,
          isTablet && formatMeasurement(project.floorArea, 'm²'),
          t('portfolio.dashboard.localTime', { time: formatTime(now, project.timeZone) }),
        )
      }
      actions={
        project && (
          <>
            {canManage && (
              <HeaderButton
                icon="document-text-outline"
                label={t('portfolio.dashboard.monthlyReport')}
                onPress={() => navigation.navigate('MonthlyReport', { projectId })}
              />
            )}
            {isAdmin && (
              <HeaderButton
                icon="options-outline"
                label={t('portfolio.dashboard.setUp')}
                onPress={() => navigation.navigate('ProjectSetup', { projectId })}
              />
            )}
          </>
        )
      }
    >
      <ScreenScroll key={projectId} onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ statusCounts, buildings, latestAlarms }) => (
            <>
              {isAdmin && <SetupGuide projectId={projectId} />}
              <StatusTiles
                counts={statusCounts}
                onOpenStatus={(status) => openTab('Equipment', { filters: { status } })}
              />
              <ResponsiveColumns
                secondWeight={1.68}
                first={
                  <BuildingTree
                    buildings={buildings}
                    onOpenEquipment={(filters) => openTab('Equipment', { filters })}
                  />
                }
                second={
                  <>
                    <LatestAlarmsCard
                      alarms={latestAlarms}
                      openAlarmCount={project?.openAlarmCount ?? 0}
                      onSeeAll={() => openTab('Alarms', { view: 'open' })}
                    />
                    <Row gap={isTablet ? 'lg' : 'md'} align="stretch" wrap>
                      <RoundsTodayCard projectId={projectId} />
                      <WorkOrdersCard projectId={projectId} />
                      <EnergyTodayCard projectId={projectId} />
                    </Row>
                  </>
                }
              />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
