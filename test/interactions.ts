import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Overlay } from '../src/components/ui';

type Name = string | RegExp;

export async function pressControl(role: 'button' | 'tab' | 'radio' | 'checkbox', name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = (await screen.findAllByLabelText(label)).find(({ props }) => props.items);
  const options = picker.props.items.filter((item) => item.label !== 'Choose');
  const index = options.findIndex((item) => item.label === optionLabel);
  if (index < 0) throw new Error(`The picker ${label} has no option ${optionLabel}`);
  fireEvent(picker, 'valueChange', index);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Opens a destination from the rail, the tab bar or More. */
export async function openDestination(name: string) {
  await screen.findAllByRole('tab');
  const pattern = new RegExp(`^${name}`);
  if (screen.queryByRole('tab', { name: pattern })) return pressControl('tab', pattern);
  await pressControl('tab', 'More');
  await pressButton(name);
}

/** Presses a button of the topmost dialog, whose label a button behind it may share. */
export async function submitDialog(name: Name) {
  const dialog = await waitFor(() => screen.UNSAFE_getAllByType(Overlay).at(-1));
  fireEvent.press(await within(dialog).findByRole('button', { name }));
}
