import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { useFilteredProject, useProjects } from '../../hooks/projects/useProjects';
import { setProjectFilter } from '../../stores/projectFilterStore';
import { colors } from '../../theme';
import { Icon, InputFrame, Select, Text, type Option } from '../ui';

interface Props {
  /** For a screen that always shows one project: its id. "All projects" is then not offered. */
  requiredProjectId?: string;
}

/** Chooses the project that all lists show. It is hidden from a user who has only one. */
export function ProjectFilter({ requiredProjectId }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const projects = useProjects().data ?? [];
  const filteredProject = useFilteredProject();
  if (projects.length < 2) return null;

  const value = requiredProjectId ?? filteredProject?.id;
  const options: Option<string | undefined>[] = projects.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (!requiredProjectId) options.unshift({ value: undefined, label: t('common.allProjects') });

  return (
    <Select
      label={t('common.project')}
      options={options}
      value={value}
      onChange={setProjectFilter}
      style={isWide ? styles.inline : styles.fill}
    >
      <InputFrame icon="business-outline">
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {options.find((option) => option.value === value)?.label}
        </Text>
        <Icon name="chevron-down" size={16} color={colors.text} />
      </InputFrame>
    </Select>
  );
}

const styles = StyleSheet.create({
  inline: { maxWidth: 260 },
  fill: { flexGrow: 1, flexBasis: 140 },
  name: { flexGrow: 1 },
});
