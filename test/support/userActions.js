import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

// Longer than a screen or modal transition and than a mock provider's reply.
const SETTLE_DURATION_MS = 1000;

/** Presses the control with this role and label, then lets its effects settle. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openCard(cardName) {
  return pressButton(new RegExp(`^${cardName},`));
}

export function openSettings() {
  return pressButton('Settings');
}

/** Replaces the text of the input with this label, and leaves the input. */
export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await advanceTime();
}
