import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffAvatar } from './StaffAvatar';
import { StaffStatusBadge } from './StaffStatusBadge';
import { WorkloadBars } from './WorkloadBars';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useProjects, useTimeZone } from '../../hooks/projects/useProjects';
import { useStaffActions } from '../../hooks/staff/useStaffActions';
import { useWorkloads } from '../../hooks/staff/useWorkloads';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { colors } from '../../theme';
import type { LocalStaff } from '../../utils/staff';
import { formatDateTime } from '../../utils/time';
import { PendingBadge } from '../queue/PendingBadge';
import {
  Button,
  Column,
  Divider,
  IconTile,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
  Text,
  type IconName,
} from '../ui';

interface Props {
  staff: LocalStaff;
}

export function StaffDetails({ staff }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Row gap="lg">
        <StaffAvatar name={staff.name} isInactive={!staff.active} isLarge />
        <Column gap="xs" grow>
          <Text variant="heading" role="heading">
            {staff.name}
          </Text>
          <Row gap="sm" wrap>
            <Text color={colors.textSecondary}>{t(`settings.roles.${staff.role}`)}</Text>
            <StaffStatusBadge staff={staff} />
            {staff.isPending && <PendingBadge />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <AccountSection staff={staff} />
      <WorkloadSection staff={staff} />
      <Divider />
      <ScopeSection staff={staff} />
    </Column>
  );
}

function AccountSection({ staff }: Props): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(staff.projectIds[0]);
  const { resendInvitation } = useStaffActions();
  const { email, lastSignedInAt, active } = staff;
  const language = LANGUAGE_OPTIONS.find(({ value }) => value === staff.language)?.label;

  return (
    <Column>
      <CaptionedRow
        icon="mail"
        text={email}
        caption={t('staff.mailLanguageCaption', { language })}
      />
      <CaptionedRow
        icon="log-in"
        text={lastSignedInAt ? formatDateTime(lastSignedInAt, timeZone) : t('staff.neverSignedIn')}
        caption={t('staff.lastSignIn')}
      />
      {active && !lastSignedInAt && (
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={t('staff.resendInvitation')}
          onPress={() => resendInvitation(staff)}
        />
      )}
    </Column>
  );
}

function WorkloadSection({ staff: { userId } }: Props): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenProjectTab(undefined);
  const { data, maxOpenCount } = useWorkloads();
  const workload = data?.find((technician) => technician.userId === userId);
  if (!workload) return null;

  return (
    <>
      <Divider />
      <Column gap="none">
        <SectionHeader
          title={t('common.destinations.WorkOrders')}
          action={{
            label: t('common.seeAll'),
            onPress: () => openTab('WorkOrders', { assigneeId: userId }),
          }}
        />
        <WorkloadBars counts={workload.workOrders} maxCount={maxOpenCount} />
      </Column>
    </>
  );
}

function ScopeSection({ staff: { role, projectIds } }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useProjects();
  const hasProjectList = role !== 'admin' && projectIds.length > 0;

  return (
    <Column>
      <SectionHeader title={t('staff.projects')} />
      {hasProjectList ? (
        <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
          {(projects) =>
            projects
              .filter(({ id }) => projectIds.includes(id))
              .map(({ id, name, city }) => (
                <CaptionedRow key={id} icon="business" text={name} caption={city} />
              ))
          }
        </QueryView>
      ) : (
        <Text color={colors.textSecondary}>
          {t(role === 'admin' ? 'staff.adminScope' : 'staff.emptyScope')}
        </Text>
      )}
    </Column>
  );
}

interface CaptionedRowProps {
  icon: IconName;
  text: string;
  caption: string;
}

function CaptionedRow({ icon, text, caption }: CaptionedRowProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} />
      <Column gap="none" grow>
        <Text variant="bodyStrong" selectable>
          {text}
        </Text>
        <Text variant="detail">{caption}</Text>
      </Column>
    </Row>
  );
}
