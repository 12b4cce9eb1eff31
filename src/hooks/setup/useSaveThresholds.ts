import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointDetail } from '../../types/api';
import { joinDetails } from '../../utils/text';
import type { ThresholdFormOutput } from '../../utils/thresholdForm';
import { useWrites } from '../queue/useQueue';

const MAX_TARGETS_PER_REQUEST = 1000;

/** Returns a function that saves the thresholds of `point`, then copies them to `pointIds`. */
export function useSaveThresholds(
  point: PointDetail,
): (values: ThresholdFormOutput) => Promise<void> {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  // If only the copy is refused, the form stays open, and its next save follows its own edit.
  const versionRef = useRef(point.version);
  const path = { id: point.id };
  const target = { subject: joinDetails(point.name, point.equipment.name), recordIds: [point.id] };

  return async ({ pointIds, ...thresholds }) => {
    const successMessage = t('setup.thresholds.saved');
    const body = { ...thresholds, version: versionRef.current };
    const outcome = await submitAction(
      { kind: 'updateThresholds', payload: { path, body }, ...target },
      pointIds.length === 0 ? successMessage : undefined,
    );
    if (outcome.status === 'sent') versionRef.current = outcome.data.version;

    const remainingIds = [...pointIds];
    while (remainingIds.length > 0) {
      const payload = { path, body: { pointIds: remainingIds.splice(0, MAX_TARGETS_PER_REQUEST) } };
      await submitAction(
        { kind: 'applyThresholds', payload, ...target },
        remainingIds.length === 0 ? successMessage : undefined,
      );
    }
  };
}
