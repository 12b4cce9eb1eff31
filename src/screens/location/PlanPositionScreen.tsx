import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '../../components/forms';
import { FloorPlanView } from '../../components/location/FloorPlanView';
import { NoPlanState } from '../../components/location/PlanButtons';
import { PendingBadge } from '../../components/queue/PendingBadge';
import { QueryScreen, Screen } from '../../components/shell';
import { Button, Column, ConfirmDialog, Notice, QueryView } from '../../components/ui';
import { useLayout } from '../../hooks/common/useLayout';
import {
  useBuildingPlans,
  useFloorEquipment,
  usePositionedEquipment,
} from '../../hooks/location/useFloorData';
import { usePositionDraft } from '../../hooks/location/usePositionDraft';
import type { RouteProps } from '../../navigation/types';
import {
  formatFloorName,
  getPlanPosition,
  listEquipmentMarkers,
  type LocalEquipment,
} from '../../utils/floorPlans';
import { formatLocation } from '../../utils/text';

export function PlanPositionScreen({ route }: RouteProps<'PlanPosition'>): ReactNode {
  const { t } = useTranslation();
  const query = usePositionedEquipment(route.params.equipmentId);
  return (
    <QueryScreen title={t('location.position.place')} query={query}>
      {(equipment) => <PositionEditor equipment={equipment} />}
    </QueryScreen>
  );
}

function PositionEditor({ equipment }: { equipment: LocalEquipment }): ReactNode {
  const { t } = useTranslation();
  const { isTablet, gutter } = useLayout();
  const navigation = useNavigation();
  const { id, name, buildingId, buildingName, floor } = equipment;
  const building = useBuildingPlans(buildingId);
  const plan = building.data?.floorPlans[floor];
  const floorEquipment = useFloorEquipment(buildingId, floor).data ?? [];
  const draft = usePositionDraft(equipment, () => navigation.goBack());
  const { position, errorText } = draft;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(draft.isDirty && !draft.isSaving, ({ data }) => setBlockedAction(data.action));

  const footer = plan && (
    <>
      {getPlanPosition(equipment) && (
        <Button
          variant="dangerSecondary"
          label={t('location.position.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <Button label={t('common.save')} isDisabled={!draft.isDirty} onPress={draft.saveDraft} grow />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={formatLocation(equipment)}
      actions={equipment.isPending && <PendingBadge />}
      footer={footer}
    >
      {plan ? (
        <Column grow style={{ padding: gutter, paddingTop: isTablet ? 0 : gutter }}>
          <Notice icon="hand-left" message={t('location.position.hint')} />
          <FloorPlanView
            floorName={formatFloorName(buildingName, floor)}
            plan={plan}
            pin={position && { id, position, tone: 'info' }}
            dots={listEquipmentMarkers(floorEquipment, id)}
            onPressPosition={draft.setPosition}
          />
          {errorText !== undefined && <Notice tone="alarm" message={errorText} />}
        </Column>
      ) : (
        <QueryView query={building}>
          {(data) => <NoPlanState building={data} floor={floor} />}
        </QueryView>
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('location.position.removeTitle', { name })}
          message={t('location.position.removeMessage')}
          confirmLabel={t('location.position.remove')}
          isDestructive
          onConfirm={draft.removePosition}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
