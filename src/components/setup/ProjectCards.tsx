import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmailLabelsRow } from './EmailLabelsRow';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useProject } from '../../hooks/projects/useProjects';
import { setProjectFilter } from '../../stores/projectFilterStore';
import { spacing } from '../../theme';
import type { ProjectRead } from '../../types/api';
import { formatMeasurement } from '../../utils/numbers';
import { formatTimeout } from '../../utils/setupForms';
import { IconTile, ListCard, ListRow, Text } from '../ui';
import { DetailRow, DetailsCard } from './DetailsCard';

interface Props {
  project: ProjectRead;
}

export function ProjectDetailsCard({ project }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailsCard onEdit={() => navigation.navigate('ProjectForm', { projectId: project.id })}>
      <DetailRow label={t('setup.project.city')} value={project.city} />
      <DetailRow
        label={t('setup.project.floorArea')}
        value={formatMeasurement(project.floorArea, 'm²')}
      />
      <DetailRow label={t('setup.project.timeZone')} value={project.timeZone} />
      <DetailRow
        label={t('setup.project.escalation')}
        value={formatTimeout(project.escalationTimeoutSec)}
      />
    </DetailsCard>
  );
}

export function ProjectEquipmentCard({ project: { id: projectId, name } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenProjectTab(projectId);
  const count = useProject(projectId)?.equipmentCount ?? 0;
  return (
    <ListCard
      title={t('common.destinations.Equipment')}
      action={{
        icon: 'add',
        label: t('equipment.addEquipment'),
        onPress: () => navigation.navigate('EquipmentForm', { projectId }),
      }}
    >
      <ListRow
        leading={<IconTile icon="hardware-chip" />}
        title={t('portfolio.dashboard.allEquipment')}
        subtitle={t('equipment.itemCount', { count })}
        onPress={() => openTab('Equipment', { filters: {} })}
      />
      {count > 0 && <EmailLabelsRow projectId={projectId} subject={name} />}
      <Text variant="detail" style={styles.note}>
        {t('setup.project.importHint')}
      </Text>
    </ListCard>
  );
}

export function ProjectLinksCard({ project }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTemplates(): void {
    setProjectFilter(project.id);
    navigation.navigate('Templates');
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="clipboard" />}
        title={t('setup.project.templates')}
        subtitle={t('setup.project.templatesHint')}
        onPress={openTemplates}
      />
      <ListRow
        leading={<IconTile icon="person-add" />}
        title={t('setup.inviteStaff')}
        subtitle={t('setup.project.staffHint')}
        onPress={() => navigation.navigate('StaffForm', { projectId: project.id })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
