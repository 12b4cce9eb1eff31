import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openSystemDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onConfirm = jest.fn()) {
  return (
    <NativeDatePicker
      title="Due date"
      mode="date"
      value="2026-03-02"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

function confirmDate(date: Date) {
  if (Platform.OS === 'android') {
    openSystemDialog.mock.lastCall[0].onValueChange({} as never, date);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

beforeEach(() => openSystemDialog.mockClear());

test('the chosen date is confirmed as wall-clock text', () => {
  const onConfirm = jest.fn();
  render(buildPicker(onConfirm));
  confirmDate(new Date(2026, 2, 9, 23, 30));
  expect(onConfirm.mock.calls).toEqual([['2026-03-09']]);
});

test("a render of the form does not reset Android's dialog", () => {
  render(buildPicker());
  screen.rerender(buildPicker());
  expect(openSystemDialog).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
