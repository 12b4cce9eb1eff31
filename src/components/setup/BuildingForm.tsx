import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '../../hooks/projects/useProjects';
import { useBuildingActions } from '../../hooks/setup/useBuildingActions';
import type { BuildingRead } from '../../types/api';
import { formatDecimalInput } from '../../utils/numbers';
import { buildingSchema } from '../../utils/setupForms';
import { FormDeleteButton, FormScreen, FormSection, NumberField, TextField } from '../forms';
import { Row, Text } from '../ui';

interface Props {
  projectId: string;
  /** Absent for a new building. */
  building?: BuildingRead;
}

export function BuildingForm({ projectId, building }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(projectId);
  const { createBuilding, updateBuilding, deleteBuilding } = useBuildingActions();

  return (
    <FormScreen
      title={t(building ? 'setup.building.edit' : 'setup.building.add')}
      subtitle={project?.name}
      submitLabel={t('common.save')}
      initialValues={{
        name: building?.name ?? '',
        floors: formatDecimalInput(building?.floors),
        basementFloorCount: formatDecimalInput(building?.basementFloorCount ?? 0),
      }}
      schema={buildingSchema}
      onSubmit={async (values) => {
        await (building ? updateBuilding(building, values) : createBuilding(projectId, values));
        navigation.goBack();
      }}
    >
      <FormSection>
        <TextField
          name="name"
          label={t('setup.building.name')}
          placeholder={t('setup.building.namePlaceholder')}
          autoFocus={!building}
        />
        <Row align="flex-start">
          <NumberField
            name="floors"
            label={t('setup.building.floors')}
            keyboardType="number-pad"
            grow
          />
          <NumberField
            name="basementFloorCount"
            label={t('setup.building.basementFloors')}
            keyboardType="number-pad"
            selectTextOnFocus
            grow
          />
        </Row>
        {building && <Text variant="detail">{t('setup.building.floorsHint')}</Text>}
      </FormSection>
      {building && (
        <FormDeleteButton
          label={t('setup.building.delete')}
          title={t('setup.deleteTitle', { name: building.name })}
          message={t('setup.building.deleteMessage')}
          onConfirm={() => deleteBuilding(building)}
        />
      )}
    </FormScreen>
  );
}
