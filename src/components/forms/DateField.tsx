import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, useFormField, type FieldProps } from './Field';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { colors } from '../../theme';
import { getServerTime } from '../../utils/serverClock';
import { formatLocalDate, formatTime, getLocalDate } from '../../utils/time';
import { Button, InputFrame, Text, Touchable } from '../ui';

interface Props extends FieldProps {
  mode?: 'date' | 'time';
  timeZone: string;
}

/** Holds wall-clock text in `timeZone`: `YYYY-MM-DD`, `HH:mm`, or an empty string. */
export function DateField({ mode = 'date', timeZone, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const { value, error, setValue } = useFormField<string>(field.name);
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const displayText = value && mode === 'date' ? formatLocalDate(value, timeZone) : value;

  function openPicker(): void {
    const formatInstant = mode === 'date' ? getLocalDate : formatTime;
    setPickerValue(value || formatInstant(getServerTime(), timeZone));
  }

  function confirmValue(nextValue: string): void {
    setPickerValue(null);
    setValue(nextValue);
  }

  const clearButton = (
    <Button
      variant="link"
      icon="close"
      isIconOnly
      label={t('common.clear')}
      onPress={() => setValue('')}
    />
  );
  return (
    <Field {...field}>
      <InputFrame
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        tone={error ? 'alarm' : undefined}
        accessory={field.isOptional && value !== '' && clearButton}
      >
        <Touchable
          aria-label={`${field.label} ${displayText}`.trim()}
          onPress={openPicker}
          style={styles.value}
        >
          <Text color={value ? colors.text : colors.textSecondary} numberOfLines={1}>
            {displayText || t('common.choose')}
          </Text>
        </Touchable>
      </InputFrame>
      {pickerValue !== null && (
        <DatePicker
          title={field.label}
          mode={mode}
          value={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center' },
});
