import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms';
import { StaffForm } from '../../components/staff/StaffForm';
import { ConfirmDialog } from '../../components/ui';
import { useStaff } from '../../hooks/staff/useStaff';
import { useStaffActions } from '../../hooks/staff/useStaffActions';
import type { RouteProps } from '../../navigation/types';
import { useSettingsStore } from '../../stores/settingsStore';
import type { StaffRead } from '../../types/api';
import { describeUnassignedWork, isScopeReduced } from '../../utils/staff';
import type { StaffValues } from '../../utils/staffSchemas';

interface FormProps {
  onSaved: () => void;
}

interface Confirmation {
  message: string;
  resolve: (isConfirmed: boolean) => void;
}

export function StaffFormScreen({ navigation, route }: RouteProps<'StaffForm'>): ReactNode {
  const { userId, projectId } = route.params;
  const closeForm = (): void => navigation.goBack();

  return userId ? (
    <EditStaff userId={userId} onSaved={closeForm} />
  ) : (
    <InvitationForm projectIds={projectId ? [projectId] : []} onSaved={closeForm} />
  );
}

function InvitationForm({ projectIds, onSaved }: FormProps & { projectIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { inviteStaff } = useStaffActions();
  const language = useSettingsStore((settings) => settings.language);
  return (
    <StaffForm
      title={t('staff.inviteTitle')}
      submitLabel={t('staff.sendInvitation')}
      initialValues={{ name: '', email: '', language, role: 'technician', projectIds }}
      onSubmit={(values) => inviteStaff(values).then(onSaved)}
    />
  );
}

function EditStaff({ userId, onSaved }: FormProps & { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useStaff(userId);
  return (
    <FormLoader title={t('staff.editTitle')} query={query}>
      {(staff) => <EditForm initialStaff={staff} onSaved={onSaved} />}
    </FormLoader>
  );
}

function EditForm({ initialStaff, onSaved }: FormProps & { initialStaff: StaffRead }): ReactNode {
  const { t } = useTranslation();
  const { updateStaff, countUnassignedWork } = useStaffActions();
  // The version must stay the one that the fields show, or the edit could overwrite another.
  const [staff] = useState(initialStaff);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const { name, email, language, role, projectIds } = staff;

  async function confirmScope(values: StaffValues): Promise<boolean> {
    if (!staff.active || !isScopeReduced(staff, values)) return true;
    const message = describeUnassignedWork(await countUnassignedWork(staff, values));
    return new Promise((resolve) => setConfirmation({ message, resolve }));
  }

  function closeConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  async function saveStaff(values: StaffValues): Promise<void> {
    if (!(await confirmScope(values))) return;
    await updateStaff(staff, values, t('common.saved'));
    onSaved();
  }

  return (
    <>
      <StaffForm
        title={t('staff.editTitle')}
        submitLabel={t('common.save')}
        initialValues={{ name, email, language, role, projectIds }}
        onSubmit={saveStaff}
      />
      {confirmation && (
        <ConfirmDialog
          title={t('staff.reduceScopeTitle', { name })}
          message={confirmation.message}
          confirmLabel={t('staff.reduceScope')}
          isDestructive
          onConfirm={() => closeConfirmation(true)}
          onClose={() => closeConfirmation(false)}
        />
      )}
    </>
  );
}
