import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnergySettingsActions } from '../../hooks/energy/useEnergySettings';
import { useProjectClock } from '../../hooks/energy/useProjectClock';
import { EnergyType, type RateKind } from '../../types/api';
import type { LocalRate } from '../../utils/energyActions';
import { ENERGY_UNITS, listEnergyTypeOptions } from '../../utils/energyFormats';
import { rateRule } from '../../utils/energySettings';
import { yup } from '../../utils/validation';
import { DateField, FormDialog, NumberField, SegmentedField, TextField } from '../forms';
import { Row } from '../ui';

const DEFAULT_CURRENCY = 'CNY';

interface Props {
  projectId: string;
  kind: RateKind;
  /** The existing rates of `kind`. */
  rates: readonly LocalRate[];
  onClose: () => void;
}

export function RateDialog({ projectId, kind, rates, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useProjectClock(projectId);
  const { createRate } = useEnergySettingsActions(projectId);
  const isPrice = kind === 'price';
  const schema = yup.object({
    type: yup.string().oneOf(Object.values(EnergyType)).required(),
    value: rateRule,
    currency: yup
      .string()
      .trim()
      .uppercase()
      .matches(/^[A-Z]{3}$/, t('errors.invalid_currency'))
      .required(),
    startsOn: yup
      .string()
      .required()
      .when('type', ([type], rule) =>
        rule.notOneOf(
          rates.filter((rate) => rate.type === type).map((rate) => rate.startsOn),
          t('errors.duplicate_rate'),
        ),
      ),
  });

  return (
    <FormDialog
      title={t(`energy.rates.${kind}.add`)}
      submitLabel={t('common.save')}
      initialValues={{
        type: EnergyType.ELECTRICITY,
        value: '',
        currency: rates[0]?.currency ?? DEFAULT_CURRENCY,
        startsOn: today,
      }}
      schema={schema}
      onSubmit={(values) =>
        createRate({ ...values, projectId, kind, currency: isPrice ? values.currency : null })
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <SegmentedField name="type" label={t('energy.type')} options={listEnergyTypeOptions()} />
          <Row align="flex-start">
            <NumberField
              name="value"
              label={t(`energy.rates.${kind}.value`, { unit: ENERGY_UNITS[values.type] })}
              grow
            />
            {isPrice && (
              <TextField
                name="currency"
                label={t('energy.rates.currency')}
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={3}
                grow
              />
            )}
          </Row>
          <DateField
            name="startsOn"
            label={t('energy.rates.startsOn')}
            hint={t('energy.rates.startHint')}
            timeZone={timeZone}
          />
        </>
      )}
    </FormDialog>
  );
}
