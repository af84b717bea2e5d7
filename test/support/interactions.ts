import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control. Of several with one name it presses the last, as in an open sheet. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

export async function pickDateOrTime(label: string, value: string) {
  await pressButton(label);
  await enterText(`${label} picker`, value);
}

export async function selectSearchOption(label: string, optionLabel: string) {
  await pressButton(label);
  await enterText('Search', optionLabel);
  await pressButton(optionLabel);
}
