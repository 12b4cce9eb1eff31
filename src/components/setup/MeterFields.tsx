import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePoints } from '../../hooks/setup/usePoints';
import type { EnergyType, PointDetail } from '../../types/api';
import { ENERGY_UNITS, listEnergyTypeOptions } from '../../utils/energyFormats';
import { getMeterDefaults, type PointFormValues } from '../../utils/setupForms';
import { joinDetails } from '../../utils/text';
import { FormSection, NumberField, SegmentedField, SelectField } from '../forms';
import { QueryView, Skeleton, type Option } from '../ui';

interface Props {
  projectId: string;
  /** The meter that is being edited. */
  pointId: string | undefined;
}

export function MeterFields({ projectId, pointId }: Props): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<PointFormValues>();
  const query = usePoints({ projectId, kind: 'meter' });

  function selectEnergyType(energyType: EnergyType): void {
    if (energyType !== values.energyType)
      void setValues({ ...values, ...getMeterDefaults(energyType) });
  }

  function listParentOptions(meters: PointDetail[]): Option<string | null>[] {
    const candidates = meters
      .filter(({ id, energyType }) => id !== pointId && energyType === values.energyType)
      .map(({ id, name, equipment }) => ({ value: id, label: joinDetails(equipment.name, name) }));
    return [{ value: null, label: t('setup.point.noParent') }, ...candidates];
  }

  return (
    <FormSection title={t('setup.point.kinds.meter')}>
      <SegmentedField
        name="energyType"
        label={t('energy.type')}
        options={listEnergyTypeOptions()}
        onChange={selectEnergyType}
      />
      <NumberField
        name="multiplier"
        label={t('setup.point.multiplier')}
        hint={t('setup.point.multiplierHint', {
          unit: ENERGY_UNITS[values.energyType ?? 'electricity'],
        })}
      />
      <QueryView query={query} skeleton={<Skeleton height={96} />}>
        {(meters) => (
          <SelectField
            name="parentPointId"
            label={t('setup.point.parent')}
            hint={t('setup.point.parentHint')}
            options={listParentOptions(meters)}
          />
        )}
      </QueryView>
    </FormSection>
  );
}
