import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EarlyWarningRow } from './EarlyWarningRow';
import { useProjectNameLookup } from '../../hooks/projects/useProjects';
import { spacing } from '../../theme';
import type { ListState } from '../../types/queries';
import type { LocalEarlyWarning } from '../../utils/earlyWarnings';
import { joinDetails } from '../../utils/text';
import { Button, Column, ListCard, SectionHeader } from '../ui';

interface Props {
  list: ListState<LocalEarlyWarning>;
  selectedId: string | undefined;
  onOpenWarning: (warningId: string) => void;
}

/** The early warnings under the open alarms. */
export function EarlyWarningSection({ list, selectedId, onOpenWarning }: Props): ReactNode {
  const { t } = useTranslation();
  const getProjectName = useProjectNameLookup();

  return (
    <Column style={styles.section}>
      <SectionHeader title={t('earlyWarnings.title')} />
      <ListCard>
        {list.data?.map((warning) => (
          <EarlyWarningRow
            key={warning.id}
            warning={warning}
            context={joinDetails(warning.equipment.name, getProjectName(warning.projectId))}
            isSelected={warning.id === selectedId}
            onPress={() => onOpenWarning(warning.id)}
          />
        ))}
        {(list.loadNextPage || list.isFetchingNextPage) && (
          <Button
            variant="link"
            label={t('earlyWarnings.showMore')}
            isBusy={list.isFetchingNextPage}
            onPress={() => list.loadNextPage?.()}
          />
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
});
