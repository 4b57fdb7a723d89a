import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { lightTheme } from '../../src/theme';
import {
  getTileValues,
  getTimeHoursAgo,
  renderCardDetail,
} from '../support/cardDetail';
import { createFakeFetch } from '../support/fakeFetch';
import { advanceTime } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

const UNAVAILABLE = /^Balance not available for this service/;
const apiKey = TEST_API_KEYS.valid;
const snapshot = {
  currency: 'CNY',
  granted: 6.4,
  fetchedAt: getTimeHoursAgo(12),
  total: 50,
};
const { announceForAccessibility } = AccessibilityInfo;

const getBalances = () => getTileValues('Total', 'Granted', 'Topped up');
const getRefreshButton = () => screen.getByRole('button', { name: 'Refresh' });

beforeEach(() => announceForAccessibility.mockClear());

test('shows the same empty tiles before and during the first refresh', async () => {
  await renderCardDetail(
    { apiKey },
    { fetch: createFakeFetch({}, { delayMs: Infinity }) },
  );
  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
  expect(getBalances()).toEqual(['—', '—', '—']);

  await pressButton('Refresh');

  expect(getRefreshButton()).toBeBusy();
  expect(getBalances()).toEqual(['—', '—', '—']);
});

test('sends one request for a double tap', async () => {
  const { fetch } = await renderCardDetail({ apiKey });
  fireEvent.press(getRefreshButton());
  await pressButton('Refresh');
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('announces the refreshed amount', async () => {
  await renderCardDetail({ apiKey });
  await pressButton('Refresh');
  expect(announceForAccessibility).toHaveBeenLastCalledWith(
    'Updated. CN¥86.40 left',
  );
});

test('announces a repeated failure again', async () => {
  await renderCardDetail({ apiKey: TEST_API_KEYS.wrong });
  await pressButton('Refresh');
  announceForAccessibility.mockClear();

  await pressButton('Refresh');

  expect(announceForAccessibility).toHaveBeenCalledWith(
    'Key rejected – check it in Edit',
  );
});

test('updates the relative time of the last refresh', async () => {
  await renderCardDetail({ apiKey });
  await pressButton('Refresh');
  await advanceTime(3 * 60 * 1000);
  expect(screen.getByText(/^Updated [23] min ago, 09:41$/)).toBeOnTheScreen();
});

test('shows two currencies separately', async () => {
  await renderCardDetail({ apiKey: TEST_API_KEYS.twoCurrencies });
  await pressButton('Refresh');
  expect(getTileValues('Total')).toEqual(['$12.50', 'CN¥86.40']);
});

test('names the second currency in the headline', async () => {
  await renderCardDetail({ apiKey: TEST_API_KEYS.twoCurrencies });
  await pressButton('Refresh');
  expect(screen.getByTestId('headline')).toHaveTextContent(/Also CN¥86\.40/);
});

test('greys the last values and names the cause after a failure', async () => {
  await renderCardDetail(
    { apiKey, snapshot },
    { fetch: createFakeFetch({}, { status: 429 }) },
  );

  await pressButton('Refresh');

  expect(
    screen.getByText(/Too many requests.* Showing the last values/),
  ).toBeOnTheScreen();
  expect(screen.getByText('CN¥6.40')).toHaveStyle({
    color: lightTheme.colors.textSecondary,
  });
  expect(screen.getByText('Updated yesterday 21:41')).toBeOnTheScreen();
});

test.each([
  ['key_expired', 'This key has expired.'],
  ['key_exhausted', 'This key has used up its quota.'],
])('adds the cause of %s to the rejection', async (reason, cause) => {
  await renderCardDetail({
    apiKey,
    snapshot: {
      status: 'auth_error',
      reason,
      fetchedAt: null,
      failedAt: getTimeHoursAgo(1),
    },
  });
  expect(
    screen.getByText(`Key rejected – check it in Edit ${cause}`),
  ).toBeOnTheScreen();
});

test('offers no action for a provider without a balance', async () => {
  await renderCardDetail({ providerId: 'claude' });
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Refresh|API key/ })).toBeNull();
});

test('disables Refresh until the network returns', async () => {
  const { networkStatus } = await renderCardDetail(
    { apiKey, snapshot },
    { isOnline: false },
  );
  expect(getRefreshButton()).toBeDisabled();
  expect(
    screen.getByText('No network. Showing the last values.'),
  ).toBeOnTheScreen();

  await act(async () => networkStatus.setOnline(true));

  expect(getRefreshButton()).toBeEnabled();
  expect(screen.queryByText(/No network/)).toBeNull();
});

describe('keychain', () => {
  test('keeps the values while locked and recovers after unlocking', async () => {
    const { keychain } = await renderCardDetail({ apiKey, snapshot });
    keychain.failOn('getApiKey');
    await pressButton('Refresh');
    expect(screen.getByText(/Unlock this phone/)).toBeOnTheScreen();
    expect(getTileValues('Total')).toEqual(['CN¥50.00']);

    keychain.clearFailures();
    await pressButton('Refresh');

    expect(screen.queryByText(/Unlock this phone/)).toBeNull();
    expect(getTileValues('Total')).toEqual(['CN¥86.40']);
  });

  test('reports the lock on a card whose key was rejected', async () => {
    const { keychain } = await renderCardDetail({
      apiKey: TEST_API_KEYS.wrong,
    });
    await pressButton('Refresh');
    keychain.failOn('getApiKey');

    await pressButton('Refresh');

    expect(screen.getByText(/Unlock this phone/)).toBeOnTheScreen();
  });

  test('asks for the key on a phone restored without it, then recovers', async () => {
    await renderCardDetail({ credential: { hasKey: true }, snapshot });
    await pressButton('Refresh');
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

    await pressButton('Add API key');
    await enterText('API key', apiKey);
    await pressButton('Save');
    await pressButton('Refresh');

    expect(getTileValues('Total')).toEqual(['CN¥86.40']);
  });
});
