import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';

import { Overlay } from './Overlay';
import { hideToast, showToast } from '../../stores/toastStore';

function buildOverlay(children = <Text>Content</Text>) {
  return (
    <Overlay label="Dialog" onRequestClose={jest.fn()}>
      {children}
    </Overlay>
  );
}

beforeEach(hideToast);

test('a nested overlay is a second modal only on Android', () => {
  render(buildOverlay(buildOverlay()));
  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test('opening an overlay closes the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(buildOverlay());
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('an error toast is drawn inside an open overlay', () => {
  showToast('The photo is too large', 'error');
  render(buildOverlay());
  expect(screen.getByText('The photo is too large', { includeHiddenElements: true })).toBeTruthy();
});
