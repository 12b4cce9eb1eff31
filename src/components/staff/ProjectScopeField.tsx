import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjects } from '../../hooks/projects/useProjects';
import { matchesSearch } from '../../utils/text';
import { Field, useFormField } from '../forms';
import { ListCard, ListRow, NoMatchState, QueryView, SearchField, Skeleton } from '../ui';

const MIN_SEARCHABLE_PROJECT_COUNT = 9;

export function ProjectScopeField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const query = useProjects();
  const { value: projectIds, setValue } = useFormField<string[]>(name);
  const [search, setSearch] = useState('');
  const projects = query.data ?? [];
  const matches = projects.filter((project) => matchesSearch(search, project.name, project.city));
  const count = projectIds.length;

  function toggleProject(projectId: string): void {
    setValue(
      projectIds.includes(projectId)
        ? projectIds.filter((id) => id !== projectId)
        : [...projectIds, projectId],
    );
  }

  function renderMatches(): ReactNode {
    if (matches.length === 0)
      return search !== '' && <NoMatchState onClearFilters={() => setSearch('')} />;
    return (
      <ListCard>
        {matches.map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={project.city}
            isChecked={projectIds.includes(project.id)}
            onPress={() => toggleProject(project.id)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Field
      name={name}
      label={t('staff.projects')}
      hint={count === 0 ? t('staff.emptyScope') : t('staff.form.scopeHint', { count })}
    >
      {projects.length >= MIN_SEARCHABLE_PROJECT_COUNT && (
        <SearchField label={t('staff.form.projectSearch')} value={search} onChange={setSearch} />
      )}
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {renderMatches}
      </QueryView>
    </Field>
  );
}
