import { useTranslation } from 'react-i18next';

import type { BuildingRead } from '../../types/api';
import type { BuildingFormOutput } from '../../utils/setupForms';
import { useWrites } from '../queue/useQueue';

interface BuildingActions {
  createBuilding: (projectId: string, values: BuildingFormOutput) => Promise<unknown>;
  updateBuilding: (building: BuildingRead, values: BuildingFormOutput) => Promise<unknown>;
  deleteBuilding: (building: BuildingRead) => Promise<unknown>;
}

export function useBuildingActions(): BuildingActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return {
    createBuilding(projectId, values) {
      const payload = { body: { ...values, projectId } };
      return submitAction(
        { kind: 'createBuilding', payload, subject: values.name, recordIds: [] },
        t('setup.added', { name: values.name }),
      );
    },
    updateBuilding({ id, version }, values) {
      const payload = { path: { id }, body: { ...values, version } };
      return submitAction(
        { kind: 'updateBuilding', payload, subject: values.name, recordIds: [id] },
        t('common.saved'),
      );
    },
    deleteBuilding({ id, name }) {
      return submitAction(
        { kind: 'deleteBuilding', payload: { path: { id } }, subject: name, recordIds: [id] },
        t('setup.deleted', { name }),
      );
    },
  };
}
