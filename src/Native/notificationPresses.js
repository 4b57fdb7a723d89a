import notifee, { EventType } from 'react-native-notify-kit';

let pressListener = null;
let pendingCardId = null;
let lastPressKey = null;

function flushPendingPress() {
  if (pressListener && pendingCardId) {
    const cardId = pendingCardId;
    pendingCardId = null;
    pressListener(cardId);
  }
}

function recordPress({ id, data }) {
  // A cold start can report one press as an event and as the initial
  // notification. triggerAt distinguishes reminders that reuse an id.
  const pressKey = `${id}@${data.triggerAt}`;
  if (pressKey !== lastPressKey) {
    lastPressKey = pressKey;
    pendingCardId = data.cardId;
    flushPendingPress();
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    recordPress(detail.notification);
  }
}

async function recordInitialPress() {
  const initialPress = await notifee.getInitialNotification();
  if (initialPress) {
    recordPress(initialPress.notification);
  }
}

// Registered at import: a press that resumes or launches the app is delivered
// as a background event, possibly before any component has mounted.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

/** Supports one listener at a time. */
export function subscribeToPress(listener) {
  pressListener = listener;
  flushPendingPress();
  recordInitialPress();
  return () => {
    pressListener = null;
  };
}
