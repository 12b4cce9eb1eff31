import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointDetail, PointRead } from '../../types/api';
import type { PointFormOutput } from '../../utils/setupForms';
import { joinDetails } from '../../utils/text';
import type { ThresholdFormOutput } from '../../utils/thresholdForm';
import { useWrites } from '../queue/useQueue';

const MAX_TARGETS_PER_REQUEST = 1000;

interface PointActions {
  createPoint: (equipmentId: string, values: PointFormOutput) => Promise<unknown>;
  updatePoint: (point: PointRead, values: Omit<PointFormOutput, 'kind'>) => Promise<unknown>;
  deletePoint: (point: PointRead) => Promise<unknown>;
}

export function usePointActions(): PointActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return {
    createPoint(equipmentId, values) {
      const payload = { body: { ...values, equipmentId } };
      return submitAction(
        { kind: 'createPoint', payload, subject: values.name, recordIds: [] },
        t('setup.added', { name: values.name }),
      );
    },
    updatePoint({ id, version }, values) {
      const payload = { path: { id }, body: { ...values, version } };
      return submitAction(
        { kind: 'updatePoint', payload, subject: values.name, recordIds: [id] },
        t('common.saved'),
      );
    },
    deletePoint({ id, name }) {
      return submitAction(
        { kind: 'deletePoint', payload: { path: { id } }, subject: name, recordIds: [id] },
        t('setup.deleted', { name }),
      );
    },
  };
}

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
