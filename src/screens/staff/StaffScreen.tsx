import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { HeaderButton, Screen } from '../../components/shell';
import { StaffDirectory } from '../../components/staff/StaffDirectory';
import { WorkloadList } from '../../components/staff/WorkloadList';
import { Row, SegmentedControl } from '../../components/ui';
import { useLayout } from '../../hooks/common/useLayout';
import { useProjects } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { RouteProps } from '../../navigation/types';

const VIEWS = ['directory', 'workload'] as const;

export function StaffScreen({ navigation }: RouteProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
  const { isAdmin } = useProfile();
  const projects = useProjects().data ?? [];
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('directory');
  const view = isAdmin ? selectedView : 'workload';

  const projectFilter = view === 'workload' && projects.length > 1 && <ProjectFilter />;
  // The filter appears on the toolbar's free side, so that the view control does not move.
  const adminToolbar = (
    <>
      {isWide && projectFilter}
      <Row style={!isWide && (isTablet ? styles.grow : styles.fullWidth)}>
        <SegmentedControl
          label={t('staff.view')}
          options={VIEWS.map((value) => ({ value, label: t(`staff.${value}.title`) }))}
          value={view}
          onChange={setSelectedView}
          grow={!isWide}
        />
      </Row>
      {!isWide && projectFilter}
    </>
  );

  return (
    <Screen
      title={t('common.destinations.Staff')}
      subtitle={t(`staff.${view}.subtitle`)}
      toolbar={isAdmin ? adminToolbar : projectFilter}
      actions={
        isAdmin && (
          <HeaderButton
            variant="primary"
            icon="person-add"
            label={t('staff.invite')}
            onPress={() => navigation.navigate('StaffForm', {})}
          />
        )
      }
    >
      {view === 'directory' ? <StaffDirectory /> : <WorkloadList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
