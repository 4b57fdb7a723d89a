import { fetchInProcess } from '../../../dev/mockProviders/inProcessTransport';
import { MOCK_URLS } from '../../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../../dev/testApiKeys';
import {
  selectLatestResult,
  selectSnapshot,
} from '../../../src/Redux/selectors';
import {
  refreshAllCards,
  refreshStaleCards,
} from '../../../src/Redux/thunks/refreshThunks';
import { launchStore } from '../../support/launchStore';
import { createBlockedMock, flushPromises } from '../../support/promises';

const NOW_MS = Date.parse('2027-01-31T12:00:00Z');
const apiKey = TEST_API_KEYS.valid;

const getTimeAgo = minutes => new Date(NOW_MS - minutes * 60000).toISOString();

function createRefreshedCard(minutesAgo, snapshot) {
  return {
    apiKey,
    snapshot: { fetchedAt: getTimeAgo(minutesAgo), ...snapshot },
    results: [{ startedAt: getTimeAgo(minutesAgo) }],
  };
}

const countRequests = app => [
  app.fetch.mock.calls.length,
  app.checkConnection.mock.calls.length,
];

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('refreshAllCards', () => {
  test.each([
    ['a card with a key', [1, 1], { apiKey }],
    ['a card without a key', [0, 1], {}],
    ['a card without an endpoint', [0, 0], { providerId: 'custom' }],
    ['a hidden card', [0, 0], { apiKey, isVisible: false }],
    ['a rejected key', [1, 1], { apiKey, snapshot: { status: 'auth_error' } }],
  ])('for %s sends %j balance requests and checks', async (_, counts, card) => {
    const app = await launchStore({ services: [card] });

    await app.dispatch(refreshAllCards());

    expect(countRequests(app)).toEqual(counts);
  });

  test('an endpoint that never answers delays no other card', async () => {
    const stalledCard = {
      providerId: 'relay',
      baseUrl: MOCK_URLS.unresponsive,
      apiKey,
    };
    const app = await launchStore({
      services: [...Array(60).fill(stalledCard), { id: 'a', apiKey }],
    });

    app.dispatch(refreshAllCards());
    await flushPromises();

    expect(app.select(selectSnapshot, 'a').status).toBe('ok');
    expect(app.select(selectLatestResult, 'a').outcome).toBe('ok');
  });

  test('checks and balance requests share the limit of a host', async () => {
    const request = createBlockedMock(fetchInProcess);
    const app = await launchStore({
      services: Array(3).fill({ apiKey }),
      fetch: request,
      checkConnection: request,
    });

    app.dispatch(refreshAllCards());
    await flushPromises();

    expect(request).toHaveBeenCalledTimes(4);
  });
});

describe('refreshStaleCards', () => {
  const createFailedCard = (status, reason) =>
    createRefreshedCard(60, { status, reason, failedAt: getTimeAgo(1) });

  test.each([
    ['never refreshed', [1, 1], { apiKey }],
    ['refreshed 16 minutes ago', [1, 1], createRefreshedCard(16)],
    ['refreshed 15 minutes ago', [0, 0], createRefreshedCard(15)],
    ['that is hidden', [0, 0], { apiKey, isVisible: false }],
    ['with a rejected key', [0, 0], createFailedCard('auth_error', null)],
    [
      'that just timed out',
      [0, 1],
      createFailedCard('network_error', 'timeout'),
    ],
    [
      'that was just offline',
      [1, 1],
      createFailedCard('network_error', 'offline'),
    ],
  ])(
    'a card %s gets %j balance requests and checks',
    async (_, counts, card) => {
      const app = await launchStore({ services: [card] });

      await app.dispatch(refreshStaleCards());

      expect(countRequests(app)).toEqual(counts);
    },
  );

  test('sends nothing when refreshOnOpen is off', async () => {
    const app = await launchStore({
      services: [{ apiKey }],
      settings: { refreshOnOpen: false },
    });

    await app.dispatch(refreshStaleCards());

    expect(countRequests(app)).toEqual([0, 0]);
  });
});
