import { screen, userEvent } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { reopenApp } from '../support/appState';
import { advanceTime, renderApp, skipTime } from '../support/renderApp';

const HOUR_MS = 3600000;

test('the mock providers answer the refresh that reopening starts', async () => {
  await renderApp({
    services: () => [
      buildService({ apiKey: TEST_API_KEYS.valid, snapshot: { total: 5 } }),
    ],
  });
  expect(screen.getByText('$5.00', { exact: false })).toBeOnTheScreen();

  skipTime(HOUR_MS);
  await reopenApp();

  expect(await screen.findByText(/CN¥86\.40/)).toBeOnTheScreen();
});

test('the clock starts at now', async () => {
  await renderApp({
    now: new Date(2027, 1, 10, 12),
    services: [buildService({ plan: { renewalDay: 31 } })],
  });

  expect(screen.getByText('Renews in 18 days')).toBeOnTheScreen();
});

test('a press navigates under the fake timers', async () => {
  await renderApp({ services: [buildService({ name: 'Research' })] });

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await advanceTime(1000);

  expect(screen.queryByText('Research')).not.toBeOnTheScreen();
});

test('restartApp launches the app over the same stored data', async () => {
  const { restartApp } = await renderApp({
    services: [buildService({ name: 'Research' })],
  });

  await restartApp();

  expect(screen.getByText('Research')).toBeOnTheScreen();
});
