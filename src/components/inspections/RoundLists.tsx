import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundPane } from './RoundPane';
import { RoundRow } from './RoundRow';
import { useListSelection } from '../../hooks/common/useListSelection';
import { useMyRounds } from '../../hooks/inspections/useMyRounds';
import { useRoundList, type RoundView } from '../../hooks/inspections/useRoundList';
import { useProjectNameLookup } from '../../hooks/projects/useProjects';
import { spacing } from '../../theme';
import type { ListState } from '../../types/queries';
import type { LocalRound } from '../../utils/rounds';
import { ListDetailLayout } from '../shell';
import { PagedList, SectionHeader, type EmptyStateProps, type ListSection } from '../ui';

interface Props {
  projectId: string | undefined;
  empty: EmptyStateProps;
}

/** Everyone's rounds in one state. */
export function ProjectRoundList({
  view,
  projectId,
  empty,
}: Props & { view: RoundView }): ReactNode {
  return <RoundList list={useRoundList(view, projectId)} empty={empty} showsAssignee />;
}

/** The user's own and claimable rounds, which are available offline. */
export function MyRoundList({ projectId, empty }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, ...query } = useMyRounds();
  const isOverdue = ({ state }: LocalRound): boolean => state === 'overdue';
  // Current rounds come first, so that a backlog cannot bury them.
  const rounds =
    data &&
    [
      ...data.rounds.filter((round) => !isOverdue(round)),
      ...data.rounds.filter(isOverdue),
      ...data.claimableRounds,
    ].filter((round) => !projectId || round.projectId === projectId);

  function getSection(round: LocalRound): ListSection {
    const ownKey = isOverdue(round) ? 'overdue' : 'today';
    const key = data?.claimableRounds.some(({ id }) => id === round.id) ? 'unassigned' : ownKey;
    const header = (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`inspections.views.${key}`)} />
      </View>
    );
    return { key, header };
  }

  return <RoundList list={{ ...query, data: rounds }} empty={empty} getSection={getSection} />;
}

interface RoundListProps {
  list: ListState<LocalRound>;
  empty: EmptyStateProps;
  showsAssignee?: boolean;
  getSection?: (round: LocalRound) => ListSection;
}

function RoundList({ showsAssignee, ...props }: RoundListProps): ReactNode {
  const navigation = useNavigation();
  const findProjectName = useProjectNameLookup();
  const { selectedId, selectItem } = useListSelection(
    props.list.data?.map(({ id }) => id),
    (roundId) => navigation.navigate('Round', { roundId }),
  );

  return (
    <ListDetailLayout detail={selectedId && <RoundPane key={selectedId} roundId={selectedId} />}>
      <PagedList
        {...props}
        getKey={({ id }) => id}
        renderItem={(round) => (
          <RoundRow
            round={round}
            projectName={findProjectName(round.projectId)}
            showsAssignee={showsAssignee}
            isSelected={round.id === selectedId}
            onPress={() => selectItem(round.id)}
          />
        )}
      />
    </ListDetailLayout>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
