import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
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

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

// A card's accessible name is a sentence that starts with the card's name.
const matchCardName = cardName => new RegExp(`^${cardName},`);

export function getCard(cardName) {
  return screen.getByRole('button', { name: matchCardName(cardName) });
}

export function openCard(cardName) {
  return pressButton(matchCardName(cardName));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(SETTLE_DURATION_MS);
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

/** Opens the sheet of the field `label` and picks the option `name`. */
export async function chooseOption(label, name) {
  await pressButton(new RegExp(`^${label},`));
  await pressControl('radio', name);
}
