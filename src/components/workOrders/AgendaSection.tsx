import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkOrderRow } from './WorkOrderRow';
import { useProjects } from '../../hooks/projects/useProjects';
import type { AgendaItem } from '../../utils/workOrderAgenda';
import { RoundRow } from '../inspections/RoundRow';
import { Button, Column, ListCard, SectionHeader } from '../ui';

const PAGE_SIZE = 10;

interface Props {
  title: string;
  items: readonly AgendaItem[];
}

export function AgendaSection({ title, items }: Props): ReactNode {
  const { t } = useTranslation();
  const hasSeveralProjects = (useProjects().data ?? []).length > 1;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  function renderItem({ type, record }: AgendaItem): ReactNode {
    const projectName = hasSeveralProjects ? record.projectName : undefined;
    return type === 'round' ? (
      <RoundRow key={record.id} round={record} projectName={projectName} />
    ) : (
      <WorkOrderRow key={record.id} workOrder={record} variant="agenda" projectName={projectName} />
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      <ListCard>
        {items.slice(0, visibleCount).map(renderItem)}
        {items.length > visibleCount && (
          <Button
            variant="link"
            label={t('workOrders.myWork.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Column>
  );
}
