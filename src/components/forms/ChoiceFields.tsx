import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, useFormField, type FieldProps } from './Field';
import { colors } from '../../theme';
import { Icon, InputFrame, SegmentedControl, Select, SwitchRow, Text, type Option } from '../ui';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Replaces the default of storing the value, for a choice that also changes other fields. */
  onChange?: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Value>(field.name);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <Select label={field.label} options={options} value={value} onChange={onChange ?? setValue}>
        <InputFrame tone={error ? 'alarm' : undefined}>
          <Text
            color={selectedOption ? colors.text : colors.textSecondary}
            numberOfLines={1}
            style={styles.value}
          >
            {selectedOption?.label ?? t('common.choose')}
          </Text>
          <Icon name="chevron-down" size={18} />
        </InputFrame>
      </Select>
    </Field>
  );
}

export function SegmentedField<Value>({
  options,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const { value, setValue } = useFormField<Value>(field.name);
  return (
    <Field {...field}>
      <SegmentedControl
        label={field.label}
        options={options}
        value={value}
        onChange={onChange ?? setValue}
        grow
      />
    </Field>
  );
}

export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow label={label} hint={hint} value={value} onChange={setValue} />;
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
