import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCorrectionActions } from '../../hooks/energy/useCorrections';
import { useEnergyReport } from '../../hooks/energy/useEnergy';
import type { EnergySelection, MeterReference } from '../../hooks/energy/useEnergySelection';
import { ENERGY_UNITS, formatExactConsumption } from '../../utils/energyFormats';
import { getPeriod } from '../../utils/energyPeriods';
import { consumptionRule } from '../../utils/energySettings';
import { longTextRule, yup } from '../../utils/validation';
import { DateField, FormDialog, NoteField, NumberField, SelectField } from '../forms';

const REASON_PRESETS = ['replaced', 'manual'] as const;

export interface CorrectionTarget {
  /** Empty until the user has chosen a meter. */
  pointId: string;
  day: string;
}

interface Props {
  selection: EnergySelection;
  meters: readonly MeterReference[];
  target: CorrectionTarget;
  onClose: () => void;
}

export function CorrectionDialog({ selection, meters, target, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { createCorrection } = useCorrectionActions();
  const { today, timeZone } = selection.clock;
  const schema = yup.object({
    pointId: yup.string().required(),
    day: yup
      .string()
      .required()
      .test('finished', t('errors.day_not_finished'), (day) => day < today),
    consumption: consumptionRule,
    reason: longTextRule.required(t('energy.corrections.reasonRequired')),
  });

  return (
    <FormDialog
      title={t('energy.corrections.add')}
      submitLabel={t('energy.corrections.save')}
      initialValues={{ ...target, consumption: '', reason: '' }}
      schema={schema}
      onSubmit={(values) =>
        createCorrection(values, meters.find(({ pointId }) => pointId === values.pointId)?.name)
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <SelectField
            name="pointId"
            label={t('energy.meter')}
            options={meters.map(({ pointId, name }) => ({ value: pointId, label: name }))}
          />
          <DateField name="day" label={t('energy.corrections.day')} timeZone={timeZone} />
          <ConsumptionField selection={selection} target={values} />
          <NoteField
            name="reason"
            label={t('energy.corrections.reason')}
            presets={REASON_PRESETS.map((key) => t(`energy.corrections.presets.${key}`))}
          />
        </>
      )}
    </FormDialog>
  );
}

/** Its hint is the value that the correction replaces. */
function ConsumptionField({
  selection: { projectId, type },
  target,
}: Pick<Props, 'selection' | 'target'>): ReactNode {
  const { t } = useTranslation();
  const report = useEnergyReport({ projectId, type, period: getPeriod('day', target.day) }).data;
  const meter = report?.meters.find(({ pointId }) => pointId === target.pointId);
  const unit = ENERGY_UNITS[type];
  return (
    <NumberField
      name="consumption"
      label={t('energy.corrections.consumption')}
      unit={unit}
      hint={
        meter &&
        t('energy.corrections.currentValue', {
          consumption: formatExactConsumption(meter.consumption, unit),
        })
      }
    />
  );
}
