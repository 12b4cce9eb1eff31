import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import { useStaffActions } from '../../hooks/staff/useStaffActions';
import type { StaffRead } from '../../types/api';
import { describeUnassignedWork } from '../../utils/staff';
import { Button, ConfirmDialog } from '../ui';

export function StaffButtons({ staff }: { staff: StaffRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateStaff, countUnassignedWork } = useStaffActions();
  const [confirmationMessage, setConfirmationMessage] = useState<string | null>(null);
  const { userId, name, active } = staff;
  const isCurrentUser = useProfile().userId === userId;

  async function requestDeactivation(): Promise<void> {
    const counts = await countUnassignedWork(staff, { active: false });
    setConfirmationMessage(`${t('staff.deactivateMessage')}\n\n${describeUnassignedWork(counts)}`);
  }

  return (
    <>
      {active && !isCurrentUser && (
        <Button
          variant="dangerSecondary"
          label={t('staff.deactivate')}
          onPress={requestDeactivation}
          grow
        />
      )}
      {!active && (
        <Button
          variant="secondary"
          label={t('staff.reactivate')}
          onPress={() => updateStaff(staff, { active: true }, t('staff.reactivated', { name }))}
          grow
        />
      )}
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('StaffForm', { userId })}
        grow
      />
      {confirmationMessage !== null && (
        <ConfirmDialog
          title={t('staff.deactivateTitle', { name })}
          message={confirmationMessage}
          confirmLabel={t('staff.deactivate')}
          isDestructive
          onConfirm={() => updateStaff(staff, { active: false }, t('staff.deactivated', { name }))}
          onClose={() => setConfirmationMessage(null)}
        />
      )}
    </>
  );
}
