import { screen } from '@testing-library/react-native';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  getTileValues,
  getTimeHoursAgo,
  listTexts,
  renderCardDetail,
} from '../support/cardDetail';
import { createFakeFetch } from '../support/fakeFetch';
import { pressButton } from '../support/userActions';

const getQuota = () => getTileValues('Limit', 'Used', 'Remaining');
const listWindows = () =>
  screen.queryAllByTestId('quota-window').map(listTexts);

async function refreshRelay(serviceOptions, appOptions) {
  await renderCardDetail(
    { providerId: 'relay', apiKey: TEST_API_KEYS.valid, ...serviceOptions },
    appOptions,
  );
  await pressButton('Refresh');
}

/** Refreshes a sub2api relay, and returns its routes for the test to change. */
async function refreshSub2Api(fields) {
  const body = { isValid: true, mode: 'quota_limited', ...fields };
  const routes = { '/v1/usage': { body } };
  await refreshRelay({}, { fetch: createFakeFetch(routes) });
  return routes;
}

test('shows a limit with its progress bar', async () => {
  await refreshRelay();
  expect(getQuota()).toEqual(['$50.00', '$18.80', '$31.20']);
  expect(listWindows()).toEqual([['Overall limit', '62% left']]);
  expect(screen.getByTestId('progress-bar')).toBeOnTheScreen();
});

test('labels an exhausted daily window and the monthly one', async () => {
  await refreshSub2Api({
    rate_limits: [
      { window: '1d', limit: 5, used: 5, reset_at: getTimeHoursAgo(-2) },
      { window: '30d', limit: 100, used: 40, reset_at: getTimeHoursAgo(-120) },
    ],
  });
  expect(listWindows()).toEqual([
    ['Daily limit', '0% left · resets 11:41', '$0.00 of $5.00 left'],
    [
      'Monthly limit',
      '60% left · resets Feb 15, 09:41',
      '$60.00 of $100.00 left',
    ],
  ]);
  expect(screen.getByText('Left of $5.00 · Daily limit')).toBeOnTheScreen();
  expect(screen.getByText('Low balance')).toBeOnTheScreen();
});

test('shows no limit with the amount used', async () => {
  await refreshRelay({
    baseUrl: MOCK_URLS.oneApi,
    apiKey: TEST_API_KEYS.unlimited,
  });
  expect(getTileValues('Limit', 'Used')).toEqual(['Unlimited', '$18.80']);
  expect(screen.getByText('No limit on this key')).toBeOnTheScreen();
  expect(listWindows()).toEqual([]);
});

test('shows raw units without a currency sign', async () => {
  await refreshRelay({ baseUrl: MOCK_URLS.rawUnits });
  expect(getQuota()).toEqual(['25,000,000', '9,400,000', '15,600,000']);
  expect(screen.getByText(/own units, not a currency/)).toBeOnTheScreen();
});

test('shows a negative balance with dashes for missing fields', async () => {
  await refreshSub2Api({ balance: -1.25 });
  expect(getTileValues('Total', 'Granted', 'Topped up')).toEqual([
    '-$1.25',
    '—',
    '—',
  ]);
  expect(screen.queryByText(/Key rejected/)).toBeNull();
});

test('shows the key expiry with its year', async () => {
  await refreshSub2Api({
    balance: 5,
    expires_at: new Date(2028, 0, 3).toISOString(),
  });
  expect(screen.getByText('Key expires Jan 3, 2028')).toBeOnTheScreen();
});

test.each([
  ['an error object', { body: { error: { message: 'upstream detail' } } }],
  [
    'an HTML page',
    {
      body: '<html>upstream detail</html>',
      headers: { 'Content-Type': 'text/html' },
    },
  ],
])('keeps the last good values after HTTP 200 with %s', async (_, route) => {
  const routes = await refreshSub2Api({ quota: { limit: 50, used: 20 } });
  routes['/v1/usage'] = route;

  await pressButton('Refresh');

  expect(getQuota()).toEqual(['$50.00', '$20.00', '$30.00']);
  expect(screen.getByText(/^Left of \$50.00 · as of 09:41/)).toBeOnTheScreen();
  expect(screen.queryByText(/upstream detail/)).toBeNull();
});

test('reports an unknown format without any figures', async () => {
  await refreshRelay({}, { fetch: createFakeFetch() });
  expect(
    screen.getByText(/^Balance not available for this service .*known format/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Remaining')).toBeNull();
});

test("explains a refresh that new-api's interval skipped", async () => {
  // Billing rejects an exhausted key, so only the token route has its amounts.
  const token = {
    object: 'token_usage',
    unlimited_quota: false,
    total_granted: 50,
    total_used: 50,
    total_available: 0,
  };
  const routes = {
    '/api/status': {
      body: { data: { quota_per_unit: 1, quota_display_type: 'USD' } },
    },
    '/api/usage/token/': { body: { code: true, data: token } },
  };
  await refreshRelay({}, { fetch: createFakeFetch(routes, { status: 401 }) });
  expect(screen.queryByText(/five minutes/)).toBeNull();

  await pressButton('Refresh');

  expect(screen.getByText(/Try again in five minutes/)).toBeOnTheScreen();
  expect(getQuota()).toEqual(['$50.00', '$50.00', '$0.00']);
});
