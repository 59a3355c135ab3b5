import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

/** Long enough for a sheet to slide in or out. */
const SETTLE_TIME_MS = 400;

/** Presses the last matching control, which is the one in a sheet when a sheet is open. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, {name});
  fireEvent.press(controls.at(-1)!);
  await advanceTime(SETTLE_TIME_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
