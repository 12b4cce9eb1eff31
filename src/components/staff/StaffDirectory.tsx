import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StaffAvatar } from './StaffAvatar';
import { StaffButtons } from './StaffButtons';
import { StaffDetails } from './StaffDetails';
import { StaffStatusBadge } from './StaffStatusBadge';
import { useListSelection } from '../../hooks/common/useListSelection';
import { useQueuedInvitations, useStaff, useStaffList } from '../../hooks/staff/useStaff';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { PendingBadge } from '../queue/PendingBadge';
import { DetailPane, ListDetailLayout } from '../shell';
import { ListCard, ListRow, PagedList, QueryView, SearchField } from '../ui';

/** The searchable list of all staff, beside the selected person in a wide window. */
export function StaffDirectory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const list = useStaffList(search);
  const { selectedId, selectItem } = useListSelection(
    list.data?.map(({ userId }) => userId),
    (userId) => navigation.navigate('StaffDetail', { userId }),
  );

  return (
    <ListDetailLayout detail={selectedId && <StaffPane key={selectedId} userId={selectedId} />}>
      <SearchField label={t('staff.search')} value={search} onChange={setSearch} />
      <PagedList
        list={list}
        header={<QueuedInvitations />}
        getKey={({ userId }) => userId}
        renderItem={(staff) => (
          <ListRow
            leading={<StaffAvatar name={staff.name} isInactive={!staff.active} />}
            title={staff.name}
            subtitle={joinDetails(
              t(`settings.roles.${staff.role}`),
              staff.role !== 'admin' && t('staff.projectCount', { count: staff.projectIds.length }),
            )}
            tags={<StaffStatusBadge staff={staff} />}
            trailing={staff.isPending ? <PendingBadge /> : undefined}
            isSelected={staff.userId === selectedId}
            onPress={() => selectItem(staff.userId)}
          />
        )}
        empty={{ icon: 'people', title: t('staff.emptyTitle') }}
        onClearFilters={search ? () => setSearch('') : undefined}
      />
    </ListDetailLayout>
  );
}

function StaffPane({ userId }: { userId: string }): ReactNode {
  const query = useStaff(userId);
  return (
    <DetailPane footer={query.data && <StaffButtons staff={query.data} />}>
      <QueryView query={query}>{(staff) => <StaffDetails staff={staff} />}</QueryView>
    </DetailPane>
  );
}

function QueuedInvitations(): ReactNode {
  const invitations = useQueuedInvitations();
  if (invitations.length === 0) return null;
  return (
    <ListCard style={styles.invitations}>
      {invitations.map(({ id, payload: { body } }) => (
        <ListRow
          key={id}
          leading={<StaffAvatar name={body.name} />}
          title={body.name}
          subtitle={body.email}
          trailing={<PendingBadge />}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  invitations: { marginBottom: spacing.md },
});
