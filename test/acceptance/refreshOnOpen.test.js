import { screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { changeAppState } from '../support/appState';
import { advanceTime, renderApp, skipTime } from '../support/renderApp';
import { getCard, openSettings, pressControl } from '../support/userActions';

const SWITCH_NAME = /^Refresh when opened/;

function renderCard(snapshot) {
  return renderApp({
    services: () => [
      buildService({
        apiKey: TEST_API_KEYS.valid,
        snapshot: { currency: 'CNY', total: 50, ...snapshot },
      }),
    ],
  });
}

async function reopenAfterMinutes(minuteCount) {
  await changeAppState('background');
  skipTime(minuteCount * 60000);
  await changeAppState('active');
  await advanceTime(1000);
}

test('a balance older than 15 minutes is refreshed', async () => {
  await renderCard();
  await reopenAfterMinutes(16);
  expect(getCard('DeepSeek')).toHaveAccessibleName(/CN¥86\.40/);
});

test('a balance under 15 minutes old is not refreshed', async () => {
  const { fetch } = await renderCard();
  await reopenAfterMinutes(14);
  expect(fetch).not.toHaveBeenCalled();
});

test('a rejected key is not sent again', async () => {
  const { fetch } = await renderCard({
    status: 'auth_error',
    reason: 'key_rejected',
  });
  await reopenAfterMinutes(16);
  expect(fetch).not.toHaveBeenCalled();
});

test('nothing refreshes once the switch is off, also after a restart', async () => {
  const { fetch, restartApp } = await renderCard();
  await openSettings();
  await pressControl('switch', SWITCH_NAME);
  await restartApp();
  await reopenAfterMinutes(16);
  expect(fetch).not.toHaveBeenCalled();
});

test('a failed save is shown and leaves the switch on', async () => {
  const { storage } = await renderCard();
  await openSettings();
  storage.failOn('setMany');
  await pressControl('switch', SWITCH_NAME);

  expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});
