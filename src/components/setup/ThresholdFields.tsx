import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/common/useLayout';
import type { PointRead } from '../../types/api';
import {
  BINARY_RULE_LIMITS,
  BINARY_RULES,
  findBinaryRule,
  parseTypedLimits,
  type BinaryRule,
  type ThresholdFormValues,
} from '../../utils/thresholdForm';
import { describeLimits } from '../../utils/thresholds';
import { TrendChart } from '../equipment/TrendChart';
import { FormSection, NumberField } from '../forms';
import { ChipGroup, Column, Row, SectionHeader, Text } from '../ui';

const BANDS = [
  ['warnLow', 'warnHigh'],
  ['alarmLow', 'alarmHigh'],
] as const;

interface Props {
  point: PointRead;
}

/** The limits, right below the trend over which they are drawn as they are typed. */
export function LimitFields({ point }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { values } = useFormikContext<ThresholdFormValues>();
  const previewPoint = { ...point, ...parseTypedLimits(values) };

  return (
    <FormSection>
      <Column gap="none">
        <SectionHeader title={point.name} />
        <Text variant="detail">{describeLimits(previewPoint)}</Text>
      </Column>
      {point.lastAt !== null && <TrendChart point={previewPoint} height={isTablet ? 180 : 150} />}
      {point.kind === 'binary' ? (
        <BinaryRuleField />
      ) : (
        BANDS.map((names) => (
          <Row key={names[0]} align="flex-start">
            {names.map((name) => (
              <NumberField
                key={name}
                name={name}
                label={t(`setup.thresholds.fields.${name}`)}
                placeholder={t('setup.thresholds.notSet')}
                unit={point.unit}
                isSigned
                grow
              />
            ))}
          </Row>
        ))
      )}
    </FormSection>
  );
}

function BinaryRuleField(): ReactNode {
  const { t } = useTranslation();
  const { values, initialValues, setValues } = useFormikContext<ThresholdFormValues>();
  const selectedRule = findBinaryRule(values);

  function selectRule(rule: BinaryRule): void {
    const suggestsDelay =
      selectedRule === 'none' && rule !== 'none' && values.delaySec === initialValues.delaySec;
    void setValues({
      ...values,
      ...BINARY_RULE_LIMITS[rule],
      delaySec: suggestsDelay ? '0' : values.delaySec,
    });
  }

  return (
    <ChipGroup
      label={t('equipment.status.alarm')}
      options={BINARY_RULES.map((value) => ({
        value,
        label: t(`setup.thresholds.binaryRules.${value}`),
      }))}
      value={selectedRule}
      onChange={selectRule}
    />
  );
}

export function TimingFields({ point: { kind, unit } }: Props): ReactNode {
  const { t } = useTranslation();
  const isBinary = kind === 'binary';
  return (
    <FormSection>
      <Row align="flex-start">
        <NumberField
          name="delaySec"
          label={t('setup.thresholds.fields.delaySec')}
          hint={t(isBinary ? 'setup.thresholds.binaryDelayHint' : 'setup.thresholds.delayHint')}
          unit={t('setup.secondUnit')}
          keyboardType="number-pad"
          grow
        />
        {!isBinary && (
          <NumberField
            name="hysteresis"
            label={t('setup.thresholds.fields.hysteresis')}
            hint={t('setup.thresholds.hysteresisHint')}
            unit={unit}
            grow
          />
        )}
      </Row>
    </FormSection>
  );
}
