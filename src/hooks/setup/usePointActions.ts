import { useTranslation } from 'react-i18next';

import type { PointRead } from '../../types/api';
import type { PointFormOutput } from '../../utils/setupForms';
import { useWrites } from '../queue/useQueue';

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
