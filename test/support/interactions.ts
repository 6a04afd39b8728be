import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressDialogButton(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function openTab(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time button with `label` and picks `value`, a `LocalDate` or a `LocalTime`. */
export async function pickDateTime(label, value) {
  await pressLabel(new RegExp(`^${label}: `));
  fireEvent(await screen.findByLabelText(/^(date|time) picker$/), 'change', { target: { value } });
  await pressLabel(new RegExp(`^${label}: `));
}

export async function selectOption(label, optionLabel) {
  // Android's picker is always mounted and opens a native dialog, which Jest does not have.
  if (Platform.OS === 'ios') await pressLabel(new RegExp(`^${label}: `));
  await waitFor(() => {
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    const option = picker.props.children.find(({ props }) => props.label === optionLabel);
    fireEvent(picker, 'valueChange', option.props.value);
  });
}

/** Presses the native header's back button. */
export function goBack() {
  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => props.onHeaderBackButtonClicked);
  fireEvent(nativeScreens.at(-1), 'headerBackButtonClicked');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
