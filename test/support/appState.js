import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createEmitter } from '../../dev/fakes/emitter';

let changes;

/** Connects React Native's AppState mock to changeAppState. */
export function resetAppState() {
  changes = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: type === 'change' ? changes.subscribe(listener) : () => {},
  }));
}

/** `state` is 'active', 'inactive' or 'background'. */
export async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () => changes.emit(state));
}

export async function reopenApp() {
  await changeAppState('background');
  await changeAppState('active');
}
