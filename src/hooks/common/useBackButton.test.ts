import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

const remove = jest.fn();
const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  remove.mockClear();
});

test('the back button calls the handler instead of leaving the screen', () => {
  const onPress = jest.fn();
  renderHook(() => useBackButton(true, onPress));
  const pressBack = addListener.mock.lastCall[1] as () => boolean;
  expect(pressBack()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the back button is released when the handler is disabled', () => {
  const { rerender } = renderHook((isEnabled: boolean) => useBackButton(isEnabled, jest.fn()), {
    initialProps: true,
  });
  rerender(false);
  expect(remove).toHaveBeenCalledTimes(1);
});
