import { fetchInProcess } from '../../../dev/mockProviders/inProcessTransport';
import { MOCK_URLS } from '../../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../../dev/testApiKeys';
import {
  selectIsRefreshing,
  selectSnapshot,
  selectSpendRecord,
  selectStorageNotice,
} from '../../../src/Redux/selectors';
import { networkStatusChanged } from '../../../src/Redux/slices/appStatusSlice';
import { refreshBalance } from '../../../src/Redux/thunks/balanceThunks';
import { deleteCard, saveCard } from '../../../src/Redux/thunks/cardThunks';
import { createDraft, launchStore } from '../../support/launchStore';
import { createBlockedMock, flushPromises } from '../../support/promises';

const card = { id: 'a', apiKey: TEST_API_KEYS.valid };
const snapshot = { total: 5, fetchedAt: '2027-01-01T00:00:00.000Z' };

async function startBlockedRefresh(service) {
  const fetch = createBlockedMock(fetchInProcess);
  const app = await launchStore({ services: [service], fetch });
  const refresh = app.dispatch(refreshBalance('a'));
  await flushPromises();
  return { app, refresh };
}

test('stores the snapshot', async () => {
  const app = await launchStore({ services: [card] });

  await app.dispatch(refreshBalance('a'));

  const { select } = await app.relaunch();
  expect(select(selectSnapshot, 'a')).toMatchObject({
    status: 'ok',
    total: 86.4,
    failedAt: null,
  });
});

test('stores the spend baseline', async () => {
  const app = await launchStore({ services: [card] });

  await app.dispatch(refreshBalance('a'));

  const { select } = await app.relaunch();
  expect(select(selectSpendRecord, 'a').baseline.available).toBe(86.4);
});

test.each([
  'newApi',
  'oneApi',
  'rawUnits',
  'sub2api',
  'liteLlm',
  'unreachable',
])('a snapshot from %s passes validation at launch', async name => {
  const app = await launchStore({
    services: [{ ...card, providerId: 'relay', baseUrl: MOCK_URLS[name] }],
  });

  await app.dispatch(refreshBalance('a'));

  const { select } = await app.relaunch();
  expect(select(selectStorageNotice)).toBeNull();
  expect(select(selectSnapshot, 'a').cardId).toBe('a');
});

test('a failure keeps the last good values and their time', async () => {
  const app = await launchStore({
    services: [{ ...card, apiKey: TEST_API_KEYS.wrong, snapshot }],
  });

  await app.dispatch(refreshBalance('a'));

  expect(app.select(selectSnapshot, 'a')).toMatchObject({
    ...snapshot,
    status: 'auth_error',
    failedAt: expect.any(String),
  });
});

test.each([
  [{}, { status: 'network_error', reason: 'offline' }],
  [{ status: 'auth_error', reason: 'key_rejected' }, { status: 'auth_error' }],
])('offline, %j becomes %j without a request', async (previous, expected) => {
  const app = await launchStore({
    services: [{ ...card, snapshot: { ...snapshot, ...previous } }],
  });
  app.dispatch(networkStatusChanged(false));

  await app.dispatch(refreshBalance('a'));

  expect(app.fetch).not.toHaveBeenCalled();
  expect(app.select(selectSnapshot, 'a')).toMatchObject({
    ...snapshot,
    ...expected,
  });
});

test('a later refresh uses the remembered format', async () => {
  const app = await launchStore({
    services: [{ ...card, providerId: 'relay', baseUrl: MOCK_URLS.liteLlm }],
  });
  await app.dispatch(refreshBalance('a'));
  app.fetch.mockClear();

  await app.dispatch(refreshBalance('a'));

  expect(app.fetch).toHaveBeenCalledTimes(1);
});

test('the card is refreshing until the reply arrives', async () => {
  const { app, refresh } = await startBlockedRefresh(card);
  expect(app.select(selectIsRefreshing, 'a')).toBe(true);

  app.fetch.release();
  await refresh;

  expect(app.select(selectIsRefreshing, 'a')).toBe(false);
});

test('duplicate refreshes share one request', async () => {
  const { app } = await startBlockedRefresh(card);

  const duplicate = app.dispatch(refreshBalance('a'));
  app.fetch.release();
  await duplicate;

  expect(app.fetch).toHaveBeenCalledTimes(1);
});

describe('a late reply', () => {
  const relay = { id: 'a', providerId: 'relay', baseUrl: MOCK_URLS.oneApi };
  const editRelay = changes => saveCard(createDraft({ ...relay, ...changes }));

  test.each([
    ['a deletion', false, deleteCard('a')],
    ['a new key', false, editRelay({ apiKey: TEST_API_KEYS.lowBalance })],
    ['a new URL', false, editRelay({ baseUrl: `${MOCK_URLS.oneApi}/team` })],
    ['a new name', true, editRelay({ name: 'Renamed' })],
  ])('after %s is stored: %s', async (_, isStored, change) => {
    const { app, refresh } = await startBlockedRefresh({ ...card, ...relay });

    await app.dispatch(change);
    app.fetch.release();
    await refresh;

    expect(Boolean(app.select(selectSnapshot, 'a'))).toBe(isStored);
  });
});
