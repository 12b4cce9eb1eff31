import type { BuildingRead, FloorPlanRead, SetFloorPlanData } from '../../../types/api';
import { deleteFloorPlan, setFloorPlan, updateEquipment } from '../../api';
import { defineAction, type ActionDefinition } from '../actionDefinition';

interface FloorPlanPayload extends Pick<SetFloorPlanData, 'path'> {
  /** Only `imageId` is sent. The size lets screens draw the plan while it is queued. */
  plan: FloorPlanRead;
}

const setFloorPlanAction: ActionDefinition<FloorPlanPayload, BuildingRead> = {
  labelKey: 'location.actions.setPlan',
  async send({ path, plan }, request) {
    return (await setFloorPlan({ ...request, path, body: { imageId: plan.imageId } })).data;
  },
};

export const locationActions = {
  setFloorPlan: setFloorPlanAction,
  deleteFloorPlan: defineAction(deleteFloorPlan, 'location.plans.remove'),
  setPlanPosition: defineAction(updateEquipment, 'location.actions.setPosition'),
};
