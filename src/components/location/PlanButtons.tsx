import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/location/usePlanActions';
import { formatFloorName, type LocalBuilding } from '../../utils/floorPlans';
import { formatFloor } from '../../utils/text';
import { HeaderButton } from '../shell';
import { Button, ConfirmDialog, EmptyState, type ButtonProps } from '../ui';

export interface FloorProps {
  building: LocalBuilding;
  floor: number;
}

function useAddPlanAction({ building, floor }: FloorProps): ButtonProps {
  const { t } = useTranslation();
  const { choosePlan } = usePlanActions(building, floor);
  return { icon: 'image-outline', label: t('location.plans.add'), onPress: choosePlan };
}

export function AddPlanButton(props: FloorProps): ReactNode {
  return <Button {...useAddPlanAction(props)} />;
}

export function NoPlanState(props: FloorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map"
      title={t('location.plans.emptyTitle', { floor: formatFloor(props.floor) })}
      message={t('location.plans.emptyMessage')}
      action={useAddPlanAction(props)}
    />
  );
}

/** Replace and Remove, for a floor that has a plan. */
export function EditPlanButtons({ building, floor }: FloorProps): ReactNode {
  const { t } = useTranslation();
  const { choosePlan, removePlan } = usePlanActions(building, floor);
  const [openDialog, setOpenDialog] = useState<'replace' | 'remove'>();
  const name = formatFloorName(building.name, floor);

  // A removal shows at once, but its dialog stays until the server answers, to show a refusal.
  return (
    <>
      {floor in building.floorPlans && (
        <>
          <HeaderButton
            icon="image-outline"
            label={t('location.plans.replace')}
            onPress={() => setOpenDialog('replace')}
          />
          <HeaderButton
            icon="trash-outline"
            isIconOnly
            label={t('location.plans.remove')}
            onPress={() => setOpenDialog('remove')}
          />
        </>
      )}
      {openDialog === 'replace' && (
        <ConfirmDialog
          title={t('location.plans.replaceTitle', { name })}
          message={t('location.plans.replaceMessage')}
          confirmLabel={t('location.plans.chooseImage')}
          onConfirm={choosePlan}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          title={t('location.plans.removeTitle', { name })}
          message={t('location.plans.removeMessage')}
          confirmLabel={t('location.plans.remove')}
          isDestructive
          onConfirm={removePlan}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </>
  );
}
