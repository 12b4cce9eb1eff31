import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmRow } from '../../components/alarms/AlarmRow';
import { EnergyTodayCard } from '../../components/energy/EnergyTodayCard';
import { RoundsTodayCard } from '../../components/inspections/RoundsTodayCard';
import { BuildingTree } from '../../components/portfolio/BuildingTree';
import { StatusTiles } from '../../components/portfolio/StatusTiles';
import { SetupGuide } from '../../components/setup/SetupGuide';
import { HeaderButton, Screen, ScreenScroll } from '../../components/shell';
import {
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  ResponsiveColumns,
  Row,
  TONE_ICONS,
} from '../../components/ui';
import { WorkOrdersCard } from '../../components/workOrders/WorkOrdersCard';
import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useDashboard, useProject } from '../../hooks/projects/useProjects';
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
  const project = useProject(projectId);
  const query = useDashboard(projectId);
  const openTab = useOpenProjectTab(projectId);
  const now = useNow(CLOCK_INTERVAL_MS);
  const openAlarmCount = project?.openAlarmCount ?? 0;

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
                    <ListCard
                      title={t('portfolio.dashboard.latestAlarms')}
                      action={{
                        label:
                          openAlarmCount > 0
                            ? t('portfolio.dashboard.seeAllCount', { count: openAlarmCount })
                            : t('common.seeAll'),
                        onPress: () => openTab('Alarms'),
                      }}
                    >
                      {latestAlarms.map((alarm) => (
                        <AlarmRow
                          key={alarm.id}
                          alarm={alarm}
                          showsSeverityBadge={isTablet}
                          onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
                        />
                      ))}
                      {latestAlarms.length === 0 && (
                        <ListRow
                          leading={<IconTile icon={TONE_ICONS.normal} tone="normal" />}
                          title={t('alarms.emptyTitle')}
                          subtitle={t('alarms.emptyMessage')}
                        />
                      )}
                    </ListCard>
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
