import { useTranslation } from 'react-i18next';

import type { EquipmentCreate, EquipmentDuplicate, EquipmentRead } from '../../types/api';
import { useWrites } from '../queue/useQueue';

/** A create or a duplicate returns the new id, or undefined while the write is queued. */
interface EquipmentActions {
  createEquipment: (values: EquipmentCreate) => Promise<string | undefined>;
  duplicateEquipment: (
    source: EquipmentRead,
    values: EquipmentDuplicate,
  ) => Promise<string | undefined>;
  updateEquipment: (equipment: EquipmentRead, values: EquipmentCreate) => Promise<unknown>;
  deleteEquipment: (equipment: EquipmentRead) => Promise<unknown>;
}

export function useEquipmentActions(): EquipmentActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return {
    async createEquipment(body) {
      const outcome = await submitAction(
        { kind: 'createEquipment', payload: { body }, subject: body.name, recordIds: [] },
        t('setup.added', { name: body.name }),
      );
      return outcome.status === 'sent' ? outcome.data.id : undefined;
    },
    async duplicateEquipment({ id }, body) {
      const payload = { path: { id }, body };
      const outcome = await submitAction(
        { kind: 'duplicateEquipment', payload, subject: body.name, recordIds: [id] },
        t('setup.added', { name: body.name }),
      );
      return outcome.status === 'sent' ? outcome.data.id : undefined;
    },
    updateEquipment({ id, version }, values) {
      const payload = { path: { id }, body: { ...values, version } };
      return submitAction(
        { kind: 'updateEquipment', payload, subject: values.name, recordIds: [id] },
        t('common.saved'),
      );
    },
    deleteEquipment({ id, name }) {
      return submitAction(
        { kind: 'deleteEquipment', payload: { path: { id } }, subject: name, recordIds: [id] },
        t('setup.deleted', { name }),
      );
    },
  };
}
