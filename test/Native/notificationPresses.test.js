import { flushPromises } from '../support/promises';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

function createNotification(triggerAt = '1') {
  return { id: 'reminder-1', data: { cardId: 'card-1', triggerAt } };
}

// The module keeps state, so each test loads it again, as an app launch does.
function launchApp({ initialPress = null } = {}) {
  jest.resetModules();
  const { default: notifee, EventType } = require('react-native-notify-kit');
  notifee.getInitialNotification.mockResolvedValue(initialPress);
  const { subscribeToPress } = require('../../src/Native/notificationPresses');

  const emitEvent = (registerMethod, { type = 'PRESS', triggerAt } = {}) => {
    const notification = createNotification(triggerAt);
    const [handleEvent] = notifee[registerMethod].mock.lastCall;
    return handleEvent({ type: EventType[type], detail: { notification } });
  };
  return { subscribeToPress, emitEvent, listener: jest.fn() };
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async registerMethod => {
    const { subscribeToPress, emitEvent, listener } = launchApp();
    subscribeToPress(listener);
    await emitEvent(registerMethod);
    expect(listener.mock.calls).toEqual([['card-1']]);
  },
);

test('ignores other event types', async () => {
  const { subscribeToPress, emitEvent, listener } = launchApp();
  subscribeToPress(listener);
  await emitEvent('onForegroundEvent', { type: 'DELIVERED' });
  expect(listener).not.toHaveBeenCalled();
});

test('delivers a later reminder that reuses the id', async () => {
  const { subscribeToPress, emitEvent, listener } = launchApp();
  subscribeToPress(listener);
  await emitEvent('onBackgroundEvent', { triggerAt: '1' });
  await emitEvent('onBackgroundEvent', { triggerAt: '2' });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('keeps a press for the next listener', async () => {
  const { subscribeToPress, emitEvent, listener } = launchApp();
  const unsubscribe = subscribeToPress(jest.fn());
  unsubscribe();
  await emitEvent('onBackgroundEvent');
  subscribeToPress(listener);
  expect(listener.mock.calls).toEqual([['card-1']]);
});

test('delivers the press that launched the app', async () => {
  const app = launchApp({
    initialPress: { notification: createNotification() },
  });
  app.subscribeToPress(app.listener);
  await flushPromises();
  expect(app.listener.mock.calls).toEqual([['card-1']]);
});

test('delivers a launch press once when it is also an event', async () => {
  const app = launchApp({
    initialPress: { notification: createNotification() },
  });
  await app.emitEvent('onBackgroundEvent');
  app.subscribeToPress(app.listener);
  await flushPromises();
  expect(app.listener).toHaveBeenCalledTimes(1);
});
