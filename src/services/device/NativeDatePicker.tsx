import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Dialog } from '../../components/ui';
import type { DatePickerProps } from '../../types/deviceServices';
import { DATE_FORMAT, TIME_FORMAT } from '../../utils/time';

// Any date without a daylight-saving change serves to carry a time of day.
const TIME_CARRIER_DATE = '2000-01-15';

export function NativeDatePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() =>
    dayjs(mode === 'date' ? value : `${TIME_CARRIER_DATE} ${value}`).toDate(),
  );
  const confirmDate = (selectedDate: Date): void =>
    onConfirm(dayjs(selectedDate).format(mode === 'date' ? DATE_FORMAT : TIME_FORMAT));

  // On Android the picker is a system dialog; on iOS it is a view that needs one around it.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(date)} grow />}
    >
      <DateTimePicker
        mode={mode}
        value={date}
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Dialog>
  );
}
