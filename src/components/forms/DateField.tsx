import { useState, type ReactNode } from 'react';

import { useFormField, type FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { getServerTime } from '../../utils/serverClock';
import { formatLocalDate, formatTime, getLocalDate } from '../../utils/time';

interface Props extends FieldProps {
  mode?: 'date' | 'time';
  timeZone: string;
}

/** Holds wall-clock text in `timeZone`: `YYYY-MM-DD`, `HH:mm`, or an empty string. */
export function DateField({ mode = 'date', timeZone, ...field }: Props): ReactNode {
  const { DatePicker } = useDeviceServices();
  const { value, setValue } = useFormField<string>(field.name);
  // A default that followed the clock would reset an open picker.
  const [mountedAt] = useState(getServerTime);
  const valueText = value && mode === 'date' ? formatLocalDate(value, timeZone) : value;
  const formatInstant = mode === 'date' ? getLocalDate : formatTime;

  return (
    <PickerField
      {...field}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      valueText={valueText || undefined}
      onClear={field.isOptional ? () => setValue('') : undefined}
      renderDialog={(onClose) => (
        <DatePicker
          title={field.label}
          mode={mode}
          value={value || formatInstant(mountedAt, timeZone)}
          onConfirm={(nextValue) => {
            onClose();
            setValue(nextValue);
          }}
          onCancel={onClose}
        />
      )}
    />
  );
}
