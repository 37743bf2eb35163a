import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible name `name`, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time field whose name matches `fieldName`, and selects `timestamp`. */
export async function pickDateTime(fieldName: string | RegExp, timestamp: string): Promise<void> {
  await pressButton(fieldName);
  await fillField('Date picker', timestamp);
}
