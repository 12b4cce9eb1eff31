import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENERGY_ICONS } from './energyIcons';
import { useProject } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { EnergyType } from '../../types/api';
import { EquipmentPickerDialog } from '../pickers/EquipmentPickerDialog';
import { EmptyState, type ButtonProps } from '../ui';

export function NoMetersState({
  projectId,
  type,
}: {
  projectId: string;
  type: EnergyType;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const action: ButtonProps = useProject(projectId)?.equipmentCount
    ? { icon: 'add', label: t('energy.noMeters.add'), onPress: () => setIsPickerOpen(true) }
    : {
        label: t('energy.noMeters.setUp'),
        onPress: () => navigation.navigate('ProjectSetup', { projectId }),
      };

  return (
    <>
      <EmptyState
        icon={ENERGY_ICONS[type]}
        title={t(`energy.noMeters.${type}`)}
        message={t(isAdmin ? 'energy.noMeters.adminMessage' : 'energy.noMeters.message')}
        action={isAdmin ? action : undefined}
      />
      {isPickerOpen && (
        <EquipmentPickerDialog
          projectId={projectId}
          onSelect={({ id }) =>
            navigation.navigate('PointForm', { equipmentId: id, energyType: type })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
