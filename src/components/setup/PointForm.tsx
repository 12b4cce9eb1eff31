import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeterFields } from './MeterFields';
import { usePointActions } from '../../hooks/setup/usePointActions';
import { PointKind, type EnergyType, type EquipmentRead, type PointRead } from '../../types/api';
import {
  getMeterDefaults,
  getPointFormValues,
  pointSchema,
  type PointFormValues,
} from '../../utils/setupForms';
import { joinDetails } from '../../utils/text';
import {
  FormDeleteButton,
  FormScreen,
  FormSection,
  SegmentedField,
  TextField,
  useFormField,
} from '../forms';
import { ChipGroup, Column } from '../ui';

const COMMON_UNITS = ['°C', '%', 'kPa', 'MPa', 'm³/h', 'V', 'A', 'kW', 'Hz'];

interface Props {
  equipment: EquipmentRead;
  /** Absent for a new point. */
  point?: PointRead;
  /** The key with which the form for a new point starts. */
  pointKey?: string;
  /** Starts the form for a new point as a meter of this type. */
  energyType?: EnergyType;
}

export function PointForm({ equipment, point, pointKey, energyType }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createPoint, updatePoint, deletePoint } = usePointActions();
  const newPoint = { key: pointKey, ...(energyType && getMeterDefaults(energyType)) };

  return (
    <FormScreen
      title={t(point ? 'setup.point.edit' : 'equipment.addPoint')}
      subtitle={joinDetails(equipment.name, point && t(`setup.point.kinds.${point.kind}`))}
      submitLabel={t('common.save')}
      initialValues={getPointFormValues(point ?? newPoint)}
      schema={pointSchema}
      onSubmit={async ({ kind, ...values }) => {
        await (point ? updatePoint(point, values) : createPoint(equipment.id, { ...values, kind }));
        navigation.goBack();
      }}
    >
      {({ values: { kind } }) => (
        <>
          <FormSection>
            {!point && <KindField />}
            <TextField
              name="name"
              label={t('setup.point.name')}
              placeholder={t(`setup.point.namePlaceholders.${kind}`)}
            />
            <TextField
              name="key"
              label={t('setup.point.key')}
              hint={t('setup.point.keyHint')}
              placeholder={t(`setup.point.keyPlaceholders.${kind}`)}
              autoCapitalize="none"
              autoCorrect={false}
            />
            {kind === 'analog' && <UnitField />}
          </FormSection>
          {kind === 'meter' && <MeterFields projectId={equipment.projectId} pointId={point?.id} />}
          {point && (
            <FormDeleteButton
              label={t('setup.point.delete')}
              title={t('setup.deleteTitle', { name: point.name })}
              message={t('setup.point.deleteMessage')}
              onConfirm={() => deletePoint(point)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}

function KindField(): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<PointFormValues>();

  function selectKind(kind: PointKind): void {
    if (kind === values.kind) return;
    const defaults = kind === 'meter' ? getMeterDefaults('electricity') : { kind };
    void setValues(getPointFormValues({ ...defaults, name: values.name, key: values.key }));
  }

  return (
    <SegmentedField
      name="kind"
      label={t('setup.point.kind')}
      hint={t(`setup.point.kindHints.${values.kind}`)}
      options={Object.values(PointKind).map((value) => ({
        value,
        label: t(`setup.point.kinds.${value}`),
      }))}
      onChange={selectKind}
    />
  );
}

function UnitField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>('unit');
  return (
    <Column gap="xs">
      <TextField
        name="unit"
        label={t('setup.point.unit')}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipGroup
        label={t('setup.point.commonUnits')}
        options={COMMON_UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={value}
        onChange={setValue}
      />
    </Column>
  );
}
