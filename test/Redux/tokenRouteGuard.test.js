import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { selectSnapshot } from '../../src/Redux/selectors';
import { networkStatusChanged } from '../../src/Redux/slices/appStatusSlice';
import {
  refreshBalance,
  testApiKey,
} from '../../src/Redux/thunks/balanceThunks';
import { refreshAllCards } from '../../src/Redux/thunks/refreshThunks';
import { launchStore } from '../support/launchStore';

const INTERVAL_MS = 5 * 60 * 1000;
const CARD_IDS = ['a', 'b', 'c'];

// An unlimited key on new-api needs the token route.
const account = { baseUrl: MOCK_URLS.newApi, apiKey: TEST_API_KEYS.unlimited };

function launchOnOneHost() {
  jest.useFakeTimers();
  return launchStore({
    services: CARD_IDS.map(id => ({ id, providerId: 'relay', ...account })),
  });
}

const countTokenRequests = ({ fetch }) =>
  fetch.mock.calls.filter(([url]) => url.endsWith('/usage/token/')).length;

test('concurrent cards and Test key share one request per interval', async () => {
  const app = await launchOnOneHost();

  await Promise.all([
    app.dispatch(refreshAllCards()),
    app.dispatch(testApiKey({ providerKind: 'openai_compatible', ...account })),
  ]);
  jest.advanceTimersByTime(INTERVAL_MS - 1);
  await app.dispatch(refreshAllCards());

  expect(countTokenRequests(app)).toBe(1);
});

test('cards on one host take turns', async () => {
  const app = await launchOnOneHost();
  const refreshedCardIds = [];

  for (let round = 0; round < 6; round++) {
    await app.dispatch(refreshAllCards());
    refreshedCardIds.push(
      ...CARD_IDS.filter(cardId => {
        const { reason, fetchedAt } = app.select(selectSnapshot, cardId);
        return reason === null && Date.parse(fetchedAt) === Date.now();
      }),
    );
    jest.advanceTimersByTime(INTERVAL_MS);
  }

  expect(refreshedCardIds).toEqual([...CARD_IDS, ...CARD_IDS]);
});

test('a skipped request leaves the snapshot untouched', async () => {
  const app = await launchOnOneHost();
  await app.dispatch(refreshBalance('a'));
  const snapshot = app.select(selectSnapshot, 'a');

  await app.dispatch(refreshBalance('a'));

  expect(app.select(selectSnapshot, 'a')).toBe(snapshot);
});

test('a skipped request ends an earlier network failure', async () => {
  const app = await launchOnOneHost();
  await app.dispatch(refreshBalance('a'));
  const snapshot = app.select(selectSnapshot, 'a');

  for (const isOnline of [false, true]) {
    app.dispatch(networkStatusChanged(isOnline));
    await app.dispatch(refreshBalance('a'));
  }

  expect(app.select(selectSnapshot, 'a')).toEqual(snapshot);
});
