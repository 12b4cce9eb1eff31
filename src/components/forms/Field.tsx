import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '../../theme';
import { Column, Text } from '../ui';

export interface FieldProps {
  /** The path of the value in the form. Use the API's field name, so that its errors show here. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Takes an equal share of a `Row` of fields. */
  grow?: boolean;
}

interface FieldState<Value> {
  value: Value;
  /** Present once the field was left or the form was submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

export function useFormField<Value>(name: string): FieldState<Value> {
  const [{ value }, { error, touched }, helpers] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    error: (touched || submitCount > 0) && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}

/** A label above a control, and its error or hint below. */
export function Field({
  name,
  label,
  hint,
  isOptional,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { error } = useFormField(name);
  return (
    <Column gap="sm" grow={grow}>
      <Text variant="detailStrong">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="detail" role="alert" color={tones.alarm.foreground}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="detail">{hint}</Text>}
    </Column>
  );
}
