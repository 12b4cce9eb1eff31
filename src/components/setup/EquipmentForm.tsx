import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpstreamField } from './UpstreamField';
import { useProject } from '../../hooks/projects/useProjects';
import { useEquipmentActions } from '../../hooks/setup/useEquipmentActions';
import { type BuildingRead, type EquipmentDetail } from '../../types/api';
import { listFloors } from '../../utils/buildings';
import { listSystemOptions } from '../../utils/equipment';
import {
  convertMinutesToSeconds,
  equipmentSchema,
  getEquipmentFormValues,
  type EquipmentFormOutput,
  type EquipmentFormValues,
} from '../../utils/setupForms';
import { formatFloor } from '../../utils/text';
import {
  FormScreen,
  FormSection,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '../forms';
import { Row } from '../ui';

interface Props {
  projectId: string;
  buildings: BuildingRead[];
  /** Absent for new equipment. */
  equipment?: EquipmentDetail;
  /** The code with which the form for new equipment starts. */
  code?: string;
}

export function EquipmentForm({ projectId, buildings, equipment, code }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(projectId);
  const { createEquipment, updateEquipment } = useEquipmentActions();

  async function saveEquipment({
    offlineTimeoutMinutes,
    ...fields
  }: EquipmentFormOutput): Promise<void> {
    const values = { ...fields, offlineTimeoutSec: convertMinutesToSeconds(offlineTimeoutMinutes) };
    if (equipment) {
      await updateEquipment(equipment, values);
      navigation.goBack();
      return;
    }
    const equipmentId = await createEquipment(values);
    if (equipmentId) navigation.dispatch(StackActions.replace('EquipmentSetup', { equipmentId }));
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(equipment ? 'setup.equipment.edit' : 'equipment.addEquipment')}
      subtitle={project?.name}
      submitLabel={t('common.save')}
      initialValues={getEquipmentFormValues(equipment ?? { code, buildingId: buildings[0]?.id })}
      schema={equipmentSchema}
      onSubmit={saveEquipment}
    >
      <FormSection>
        <TextField
          name="name"
          label={t('setup.equipment.name')}
          placeholder={t('setup.equipment.namePlaceholder')}
          autoFocus={!equipment}
        />
        <TextField
          name="code"
          label={t('setup.equipment.code')}
          hint={t('setup.equipment.codeHint')}
          placeholder={t('setup.equipment.codePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SelectField
          name="systemType"
          label={t('equipment.filters.system')}
          options={listSystemOptions()}
        />
      </FormSection>
      <FormSection title={t('setup.location')}>
        <FloorFields buildings={buildings} />
        <TextField name="room" label={t('setup.equipment.room')} isOptional />
      </FormSection>
      <FormSection title={t('setup.equipment.monitoring')}>
        <MonitoringFields />
        <UpstreamField
          projectId={projectId}
          initialUpstream={equipment?.upstreamEquipment ?? null}
        />
      </FormSection>
    </FormScreen>
  );
}

function FloorFields({ buildings }: { buildings: BuildingRead[] }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<EquipmentFormValues>();
  const getFloors = (buildingId: string): number[] =>
    buildings.filter(({ id }) => id === buildingId).flatMap(listFloors);
  // Imported equipment can be on floor 0, which `listFloors` leaves out.
  const floors = [...new Set([...getFloors(values.buildingId), values.floor])].sort(
    (first, second) => first - second,
  );

  function selectBuilding(buildingId: string): void {
    const floor = getFloors(buildingId).includes(values.floor) ? values.floor : 1;
    void setValues({ ...values, buildingId, floor });
  }

  return (
    <Row align="flex-start">
      <SelectField
        name="buildingId"
        label={t('equipment.filters.building')}
        options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={selectBuilding}
        grow
      />
      <SelectField
        name="floor"
        label={t('equipment.filters.floor')}
        options={floors.map((value) => ({ value, label: formatFloor(value) }))}
        grow
      />
    </Row>
  );
}

function MonitoringFields(): ReactNode {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext<EquipmentFormValues>();
  // A hidden field with an error would block the submit with nothing to correct.
  const showsTimeout = values.isMonitored || errors.offlineTimeoutMinutes !== undefined;
  return (
    <>
      <SwitchField
        name="isMonitored"
        label={t('setup.equipment.monitored')}
        hint={t('setup.equipment.monitoredHint')}
      />
      {showsTimeout && (
        <NumberField
          name="offlineTimeoutMinutes"
          label={t('setup.equipment.offlineTimeout')}
          hint={t('setup.equipment.offlineTimeoutHint')}
          unit={t('setup.minuteUnit')}
        />
      )}
    </>
  );
}
