import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalStaff } from '../../utils/staff';
import { Badge } from '../ui';

/** Shows nothing for an active person who has signed in. */
export function StaffStatusBadge({ staff }: { staff: LocalStaff }): ReactNode {
  const { t } = useTranslation();
  if (!staff.active) return <Badge tone="offline" icon="ban" label={t('staff.status.inactive')} />;
  if (staff.lastSignedInAt) return null;
  return <Badge tone="info" icon="mail" label={t('staff.status.invited')} />;
}
