/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { act, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { reopenApp } from '../support/appState';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  enterText,
  getCard,
  getHeading,
  openCard,
  openSettings,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../support/userActions';

const CARD_ID = 'deepseek-card';

function renderWithReminders({ card, settings, launchCardId } = {}) {
  const notifications = createFakeNotifications({
    permission: 'granted',
    launchCardId,
  });
  jest.spyOn(notifications, 'replaceReminders');
  return renderApp({
    now: '2027-01-10T08:00:00Z',
    services: () => [
      buildService({ id: CARD_ID, plan: { renewalDay: 20 }, ...card }),
      buildService({ providerId: 'claude' }),
    ],
    settings: { reminderLeadDays: 1, refreshOnOpen: false, ...settings },
    notifications,
  });
}

async function pressReminder(notifications, cardId) {
  act(() => notifications.pressReminder(cardId));
  await advanceTime(1000);
}

async function openEditor(cardName) {
  await openCard(cardName);
  await pressButton(/^Edit/);
}

beforeEach(() => global.setTimeZone('UTC'));

describe('scheduling', () => {
  test('a hidden card gets a reminder with its price and date', async () => {
    const { notifications } = await renderWithReminders({
      card: { isVisible: false },
    });
    expect(notifications.getReminders()[0]).toMatchObject({
      cardId: CARD_ID,
      title: 'DeepSeek renews tomorrow',
      body: '$10.00 is due on Jan 20.',
      triggerAt: Date.parse('2027-01-19T09:00:00Z'),
    });
  });

  test("today's reminder is scheduled before 09:00", async () => {
    const { notifications } = await renderWithReminders({
      card: { plan: { renewalDay: 10 } },
      settings: { reminderLeadDays: 0 },
    });
    expect(notifications.getReminders()[0]).toMatchObject({
      title: 'DeepSeek renews today',
      triggerAt: Date.parse('2027-01-10T09:00:00Z'),
    });
  });

  test("today's reminder stays listed after 09:00, beside the next 64", async () => {
    const { notifications } = await renderWithReminders({
      card: { plan: { renewalDay: 17 } },
      settings: { reminderLeadDays: 7 },
    });
    const [scheduledReminder] = notifications.getReminders();
    jest.setSystemTime(Date.parse('2027-01-10T09:20:00Z'));
    await reopenApp();

    expect(notifications.getReminders()[0]).toEqual(scheduledReminder);
    expect(notifications.getReminders()).toHaveLength(65);
  });

  test('follows an edit', async () => {
    const { notifications } = await renderWithReminders();
    await openEditor('DeepSeek');
    await enterText('Monthly price', '12.5');
    await pressButton('Save');

    expect(notifications.getReminders()[0].body).toMatch('$12.50');
  });

  test('follows a deletion', async () => {
    const { notifications } = await renderWithReminders();
    await openEditor('DeepSeek');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(notifications.getReminders()).toEqual([]);
  });

  test('follows the language', async () => {
    const { notifications } = await renderWithReminders();
    await openSettings();
    await pressButton(/^Language/);
    await pressControl('radio', '简体中文');

    expect(notifications.getReminders()[0]).toMatchObject({
      title: 'DeepSeek 明天续费',
      body: expect.stringMatching(/^1月20日/),
    });
  });

  test('masks IP addresses once they are hidden', async () => {
    const { notifications } = await renderWithReminders({
      card: { name: 'Relay 192.168.1.20' },
    });
    await openSettings();
    await pressControl('switch', /^Hide IP addresses/);

    expect(notifications.getReminders()[0].title).toBe(
      'Relay •••.•••.•••.••• renews tomorrow',
    );
  });

  test('follows a time zone change on foreground', async () => {
    const { notifications } = await renderWithReminders();
    global.setTimeZone('Asia/Shanghai');
    await reopenApp();

    expect(notifications.getReminders()[0].triggerAt).toBe(
      Date.parse('2027-01-19T09:00:00+08:00'),
    );
  });

  test('ignores a balance refresh', async () => {
    const { notifications } = await renderWithReminders({
      card: { apiKey: TEST_API_KEYS.valid },
    });
    await pullToRefresh();

    expect(getCard('DeepSeek')).toHaveAccessibleName(/CN¥86\.40/);
    expect(notifications.replaceReminders).toHaveBeenCalledTimes(1);
  });

  test('waits for a running replacement, then runs once', async () => {
    const { notifications } = await renderWithReminders();
    const { replaceReminders } = notifications;
    replaceReminders.mockClear();
    replaceReminders.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 5000)),
    );
    await reopenApp();
    await reopenApp();
    await reopenApp();
    expect(replaceReminders).toHaveBeenCalledTimes(1);

    await advanceTime(5000);
    expect(replaceReminders).toHaveBeenCalledTimes(2);
  });
});

describe('a pressed reminder', () => {
  test('opens its card once, however often it is pressed', async () => {
    const { notifications } = await renderWithReminders();
    await pressReminder(notifications, CARD_ID);
    await pressReminder(notifications, CARD_ID);
    expect(getHeading('DeepSeek')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getCard('Claude')).toBeOnTheScreen();
  });

  test('opens its card on a cold start', async () => {
    await renderWithReminders({ launchCardId: CARD_ID });
    await advanceTime(1000);
    expect(getHeading('DeepSeek')).toBeOnTheScreen();
  });

  test('is ignored when its card was deleted', async () => {
    const { notifications } = await renderWithReminders();
    await pressReminder(notifications, 'deleted-card');
    expect(getCard('Claude')).toBeOnTheScreen();
  });

  test('keeps unsaved edits underneath', async () => {
    const { notifications } = await renderWithReminders();
    await openEditor('Claude');
    await enterText('Name', 'Unsaved name');
    await pressReminder(notifications, CARD_ID);
    expect(getHeading('DeepSeek')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByDisplayValue('Unsaved name')).toBeOnTheScreen();
  });
});
