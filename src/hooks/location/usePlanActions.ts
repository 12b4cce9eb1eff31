import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { pickImage, type ImageLimits } from '../../services/images/imagePicker';
import { addImage } from '../../services/images/imageStore';
import type { BuildingRead } from '../../types/api';
import { formatFloorName } from '../../utils/floorPlans';
import { useWrites } from '../queue/useQueue';

// Room names stay legible at this size.
const PLAN_LIMITS: ImageLimits = {
  maxEdgePixels: 3200,
  maxBytes: 1_400_000,
  keepsTransparency: true,
};

interface PlanActions {
  /** Opens the image library, and adds or replaces the plan unless the user cancels. */
  choosePlan: () => Promise<void>;
  removePlan: () => Promise<void>;
}

export function usePlanActions(building: BuildingRead, floor: number): PlanActions {
  const { t } = useTranslation();
  const account = useAccount();
  const { submitAction } = useWrites();
  const path = { id: building.id, floor };
  const subject = formatFloorName(building.name, floor);

  return {
    async choosePlan() {
      const dataUri = await pickImage('library', PLAN_LIMITS);
      if (!dataUri) return;
      const { width, height } = await Image.loadAsync({ uri: dataUri });
      const imageId = await addImage(account, dataUri, { projectId: building.projectId, subject });
      await submitAction(
        {
          kind: 'setFloorPlan',
          payload: { path, plan: { imageId, width, height } },
          subject,
          recordIds: [building.id],
          imageIds: [imageId],
        },
        t(floor in building.floorPlans ? 'location.plans.replaced' : 'location.plans.added'),
      );
    },
    async removePlan() {
      await submitAction(
        { kind: 'deleteFloorPlan', payload: { path }, subject, recordIds: [building.id] },
        t('location.plans.removed'),
      );
    },
  };
}
