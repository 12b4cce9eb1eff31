import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PortfolioTotals } from '../../components/portfolio/PortfolioTotals';
import { ProjectCard } from '../../components/portfolio/ProjectCard';
import { ProjectMap } from '../../components/portfolio/ProjectMap';
import { HeaderButton, Screen, ScreenScroll } from '../../components/shell';
import {
  Column,
  EmptyState,
  NoMatchState,
  QueryView,
  Row,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { MyWorkCard } from '../../components/workOrders/MyWorkCard';
import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { usePortfolio } from '../../hooks/projects/usePortfolio';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { RouteProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/text';
import { formatGreeting, MINUTE_MS } from '../../utils/time';

const VIEWS = ['list', 'map'] as const;

export function PortfolioScreen({ navigation }: RouteProps<'Portfolio'>): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide, gutter } = useLayout();
  const { isAdmin, canManage } = useProfile();
  const openTab = useOpenTab();
  const query = usePortfolio();
  const greeting = formatGreeting(useNow(MINUTE_MS), useTimeZone());
  const [search, setSearch] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');

  const title = t('common.destinations.Portfolio');
  const newProject = {
    icon: 'add',
    label: t('portfolio.newProject'),
    onPress: () => navigation.navigate('ProjectForm', {}),
  } as const;
  const projects = query.data ?? [];
  if (projects.length === 0) {
    return (
      <Screen title={title}>
        <ScreenScroll onRefresh={query.refetch}>
          <QueryView query={query}>
            {() =>
              isAdmin ? (
                <EmptyState
                  icon="business"
                  title={t('portfolio.firstProject')}
                  message={t('portfolio.firstProjectMessage')}
                  action={newProject}
                />
              ) : (
                <EmptyState
                  icon="business"
                  title={t('portfolio.noProjectsTitle')}
                  message={t('portfolio.noProjectsMessage')}
                />
              )
            }
          </QueryView>
        </ScreenScroll>
      </Screen>
    );
  }

  const openProject = (projectId: string): void => openTab('ProjectDashboard', { projectId });
  const matches = projects
    .filter(({ name, city }) => matchesSearch(search, name, city))
    .sort(
      (first, second) =>
        second.alarmCounts.alarm - first.alarmCounts.alarm ||
        second.openAlarmCount - first.openAlarmCount,
    );
  const searchField = (
    <View style={isWide ? styles.inlineSearch : styles.fill}>
      <SearchField label={t('portfolio.search')} value={search} onChange={setSearch} />
    </View>
  );
  const summary = (
    <>
      {!canManage && <MyWorkCard />}
      <PortfolioTotals projects={projects} />
    </>
  );
  const cards =
    matches.length > 0 ? (
      matches.map((project) => (
        <ProjectCard key={project.id} project={project} onPress={() => openProject(project.id)} />
      ))
    ) : (
      <NoMatchState onClearFilters={() => setSearch('')} />
    );
  const showsMap = (isTablet || view === 'map') && matches.length > 0;
  const map = <ProjectMap projects={matches} onOpenProject={openProject} />;

  return (
    <Screen
      title={title}
      subtitle={t('portfolio.summary', {
        greeting,
        projects: t('portfolio.projectCount', { count: projects.length }),
        cities: t('portfolio.cityCount', { count: new Set(projects.map(({ city }) => city)).size }),
      })}
      toolbar={isTablet && searchField}
      actions={isAdmin && <HeaderButton variant="primary" {...newProject} />}
    >
      {isTablet && projects.length > 1 ? (
        <Column gap="lg" grow style={{ paddingHorizontal: gutter }}>
          {summary}
          <Column gap="lg" grow style={isWide ? styles.mapBeside : styles.mapAbove}>
            <View style={isWide ? styles.listColumn : styles.fill}>
              <ScreenScroll layout="pane" onRefresh={query.refetch}>
                {cards}
              </ScreenScroll>
            </View>
            <View style={isWide ? [styles.fill, { paddingBottom: gutter }] : styles.portraitMap}>
              {map}
            </View>
          </Column>
        </Column>
      ) : (
        <ScreenScroll onRefresh={query.refetch}>
          {summary}
          {!isTablet && (
            <Row gap="sm">
              {searchField}
              <SegmentedControl
                label={t('portfolio.view')}
                options={VIEWS.map((value) => ({ value, label: t(`portfolio.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </Row>
          )}
          {(isTablet || !showsMap) && cards}
          {showsMap && <View style={styles.mapBelow}>{map}</View>}
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inlineSearch: { width: 240 },
  listColumn: { flex: 1.32 },
  mapBeside: { flexDirection: 'row' },
  mapAbove: { flexDirection: 'column-reverse' },
  portraitMap: { flex: 0.8 },
  mapBelow: { flexGrow: 1, minHeight: 300 },
});
