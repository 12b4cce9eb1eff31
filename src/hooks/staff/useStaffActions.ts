import { useTranslation } from 'react-i18next';

import { previewUnassignment } from '../../services/api';
import { useIsOffline } from '../../stores/connectionStore';
import type { AssignmentCounts, StaffCreate, StaffRead, StaffUpdate } from '../../types/api';
import { getFailure, isTransientFailure } from '../../utils/errors';
import { useWrites } from '../queue/useQueue';

interface StaffActions {
  inviteStaff: (values: StaffCreate) => Promise<void>;
  resendInvitation: (staff: StaffRead) => Promise<void>;
  /** Rejects if the record has changed since the version of `staff`. */
  updateStaff: (staff: StaffRead, changes: StaffUpdate, successMessage: string) => Promise<void>;
  /** Counts the work that `changes` would unassign. Resolves to null without a connection. */
  countUnassignedWork: (staff: StaffRead, changes: StaffUpdate) => Promise<AssignmentCounts | null>;
}

export function useStaffActions(): StaffActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  const isOffline = useIsOffline();

  return {
    async inviteStaff(body) {
      await submitAction(
        { kind: 'inviteStaff', payload: { body }, subject: body.name, recordIds: [] },
        t('staff.invitationSent', { email: body.email }),
      );
    },
    async resendInvitation({ userId, name, email }) {
      await submitAction(
        {
          kind: 'resendInvitation',
          payload: { path: { userId } },
          subject: name,
          recordIds: [userId],
        },
        t('staff.invitationSent', { email }),
      );
    },
    async updateStaff({ userId, name, version }, changes, successMessage) {
      const payload = { path: { userId }, body: { ...changes, version } };
      await submitAction(
        { kind: 'updateStaff', payload, subject: name, recordIds: [userId] },
        successMessage,
      );
    },
    async countUnassignedWork({ userId }, body) {
      if (isOffline) return null;
      try {
        return (await previewUnassignment({ path: { userId }, body })).data;
      } catch (error) {
        if (isTransientFailure(getFailure(error))) return null;
        throw error;
      }
    },
  };
}
