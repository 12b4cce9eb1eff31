import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Dialog } from '../../components/ui';
import type { DatePickerProps } from '../../types/deviceServices';
import { DATE_FORMAT, TIME_FORMAT } from '../../utils/time';

// Any date without a daylight-saving change serves to carry a time of day.
const TIME_CARRIER_DATE = '2000-01-15';

function parseValue(value: string, mode: DatePickerProps['mode']): Date {
  return dayjs(mode === 'date' ? value : `${TIME_CARRIER_DATE} ${value}`).toDate();
}

function formatValue(date: Date, mode: DatePickerProps['mode']): string {
  return dayjs(date).format(mode === 'date' ? DATE_FORMAT : TIME_FORMAT);
}

/** On Android the picker is a system dialog; on iOS it is a view that needs one around it. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

// The library's component resets the open dialog to `value` whenever a handler's identity changes.
function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(formatValue(date, mode)),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function IosDatePicker({ title, mode, value, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseValue(value, mode));

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} onPress={() => onConfirm(formatValue(date, mode))} grow />
      }
    >
      <DateTimePicker
        mode={mode}
        value={date}
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.wheel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
