import { selectSnapshot } from '../../../src/Redux/selectors';
import {
  refreshBalance,
  testApiKey,
} from '../../../src/Redux/thunks/balanceThunks';
import {
  saveCard,
  setCardVisibility,
} from '../../../src/Redux/thunks/cardThunks';
import {
  refreshAllCards,
  refreshStaleCards,
} from '../../../src/Redux/thunks/refreshThunks';
import {
  API_KEY,
  createNewApiRoutes,
  createUnlimitedRoutes,
  RELAY_URL,
  STATUS_PATH,
  SUBSCRIPTION_PATH,
  TOKEN_PATH,
  UNAUTHORIZED,
} from '../../support/balanceFixtures';
import { createFakeFetch } from '../../support/fakeFetch';
import { createDraft, launchStore } from '../../support/launchStore';
import { createBlockedMock, flushPromises } from '../../support/promises';

const INTERVAL_MS = 5 * 60 * 1000;
const relay = { providerId: 'relay', baseUrl: RELAY_URL };
const testRequest = {
  providerKind: 'openai_compatible',
  baseUrl: RELAY_URL,
  apiKey: API_KEY,
};

const UNLIMITED = createUnlimitedRoutes();
const ACCOUNT_BALANCE = createUnlimitedRoutes({
  token: { user_quota: { total_available: 5000000 } },
});
const EXHAUSTED = {
  ...createNewApiRoutes({
    token: { unlimited_quota: false, total_granted: 5, total_used: 5 },
  }),
  [SUBSCRIPTION_PATH]: UNAUTHORIZED,
};
const REJECTED = { ...EXHAUSTED, [TOKEN_PATH]: UNAUTHORIZED };
const UNREACHABLE = { [STATUS_PATH]: { error: new TypeError() } };

/** Launches with the cards a, b and c on one host; `setRoutes` changes its replies. */
async function launchWithRoutes(initialRoutes) {
  jest.useFakeTimers();
  const routes = { ...initialRoutes };
  const app = await launchStore({
    services: ['a', 'b', 'c'].map(id => ({
      id,
      ...relay,
      apiKey: `key-${id}`,
      checkConfig: { endpointUrl: '' },
    })),
    fetch: jest.fn(createFakeFetch(routes)),
  });
  return { ...app, setRoutes: changes => Object.assign(routes, changes) };
}

function listTokenRouteCardIds({ fetch }) {
  return fetch.mock.calls
    .filter(([url]) => url.endsWith(TOKEN_PATH))
    .map(([, { headers }]) => headers.Authorization.at(-1));
}

test('cards on one host send their first requests concurrently', async () => {
  const app = await launchWithRoutes(UNLIMITED);
  app.fetch.mockImplementation(createBlockedMock());

  app.dispatch(refreshAllCards());
  await flushPromises();

  expect(app.fetch).toHaveBeenCalledTimes(3);
});

test.each([
  [INTERVAL_MS - 1, 1],
  [INTERVAL_MS, 2],
  [-60000, 1],
  [-INTERVAL_MS, 2],
])(
  'a relaunch %i ms later makes %i token requests in all',
  async (elapsedMs, requestCount) => {
    const app = await launchWithRoutes(UNLIMITED);
    await app.dispatch(refreshAllCards());
    jest.setSystemTime(Date.now() + elapsedMs);

    await (await app.relaunch()).dispatch(refreshAllCards());

    expect(listTokenRouteCardIds(app)).toHaveLength(requestCount);
  },
);

test('cards use the route in round-robin order across relaunches', async () => {
  let app = await launchWithRoutes(UNLIMITED);

  for (let round = 0; round < 6; round++) {
    await app.dispatch(refreshAllCards());
    jest.advanceTimersByTime(INTERVAL_MS);
    app = await app.relaunch();
  }

  expect(listTokenRouteCardIds(app).join('')).toBe('abcabc');
});

test('queued cards that are hidden block no other card', async () => {
  const app = await launchWithRoutes(UNLIMITED);
  await app.dispatch(refreshAllCards());
  await app.dispatch(setCardVisibility('b', false));
  await app.dispatch(setCardVisibility('c', false));
  jest.advanceTimersByTime(INTERVAL_MS);

  await app.dispatch(refreshAllCards());

  expect(listTokenRouteCardIds(app)).toEqual(['a', 'a']);
});

describe('within the interval', () => {
  const rejected = { status: 'auth_error', reason: 'key_rejected' };

  test.each([
    [
      'an unlimited key updates its usage',
      [UNLIMITED, createUnlimitedRoutes({ usage: 2000 })],
      { status: 'ok', reason: null, used: 20 },
    ],
    [
      'an account balance stays',
      [ACCOUNT_BALANCE, ACCOUNT_BALANCE],
      { status: 'ok', total: 10 },
    ],
    [
      'an exhausted key is not called rejected',
      [EXHAUSTED, EXHAUSTED],
      { status: 'ok', remaining: 0 },
    ],
    ['a revoked unlimited key is rejected', [UNLIMITED, REJECTED], rejected],
    ['a rejected key stays rejected', [REJECTED, REJECTED], rejected],
    [
      'a key that works again is not rejected',
      [REJECTED, UNLIMITED],
      { status: 'ok', isUnlimited: true },
    ],
    [
      'a network failure ends',
      [ACCOUNT_BALANCE, UNREACHABLE, ACCOUNT_BALANCE],
      { status: 'ok', failedAt: null, total: 10 },
    ],
  ])('%s', async (_, routeSequence, expected) => {
    const app = await launchWithRoutes();

    for (const routes of routeSequence) {
      app.setRoutes(routes);
      await app.dispatch(refreshBalance('a'));
    }

    expect(app.select(selectSnapshot, 'a')).toMatchObject(expected);
  });

  test('a newly entered wrong key is rejected', async () => {
    const app = await launchWithRoutes(UNLIMITED);
    await app.dispatch(refreshBalance('a'));
    app.setRoutes(REJECTED);

    await app.dispatch(
      saveCard(createDraft({ id: 'a', ...relay, apiKey: API_KEY })),
    );
    await app.dispatch(refreshBalance('a'));

    expect(app.select(selectSnapshot, 'a')).toMatchObject(rejected);
  });

  test('a wrong key is not retried when the app opens', async () => {
    const app = await launchWithRoutes(REJECTED);
    await app.dispatch(refreshAllCards());
    app.fetch.mockClear();

    await app.dispatch(refreshStaleCards());

    expect(app.fetch).not.toHaveBeenCalled();
  });

  test('refreshBalance reports that it kept the amounts', async () => {
    const app = await launchWithRoutes(ACCOUNT_BALANCE);
    await app.dispatch(refreshBalance('a'));

    const { reason } = await app.dispatch(refreshBalance('a'));

    expect(reason).toBe('interval_skipped');
  });
});

describe('Test key', () => {
  test.each([
    ['a wrong key', REJECTED, { status: 'auth_error', reason: 'key_rejected' }],
    ['an unlimited key', UNLIMITED, { reason: null, isUnlimited: true }],
  ])('reports the billing result of %s', async (_, routes, expected) => {
    const app = await launchWithRoutes(routes);

    expect(await app.dispatch(testApiKey(testRequest))).toMatchObject(expected);
  });

  test('leaves the route to the next refresh', async () => {
    const app = await launchWithRoutes(ACCOUNT_BALANCE);

    await app.dispatch(testApiKey(testRequest));
    await app.dispatch(refreshBalance('a'));

    expect(app.select(selectSnapshot, 'a').total).toBe(10);
  });
});
