import {
  checkConnectionInProcess,
  fetchInProcess,
} from '../../dev/mockProviders/inProcessTransport';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  selectCredential,
  selectIsChecking,
  selectIsRefreshing,
  selectLatestResult,
  selectRecentResults,
  selectSnapshot,
  selectStorageNotice,
} from '../../src/Redux/selectors';
import { refreshBalance } from '../../src/Redux/thunks/balanceThunks';
import { deleteCard, saveCard } from '../../src/Redux/thunks/cardThunks';
import { runCheck } from '../../src/Redux/thunks/checkThunks';
import { enterBackground } from '../../src/Redux/thunks/lifecycleThunks';
import {
  refreshAllCards,
  refreshStaleCards,
} from '../../src/Redux/thunks/refreshThunks';
import { createDraft, launchStore } from '../support/launchStore';
import { startLoopbackServer } from '../support/loopbackServer';
import { createBlockedMock, flushPromises } from '../support/promises';
import { listKeys } from '../support/storedData';

const card = { id: 'a', apiKey: TEST_API_KEYS.valid };
const services = [{ ...card, snapshot: { total: 5 } }];

async function refreshSnapshot(app) {
  await app.dispatch(refreshBalance('a'));
  return app.select(selectSnapshot, 'a');
}

test('a locked keychain keeps the key and the values until unlocked', async () => {
  const app = await launchStore({ services });
  app.keychain.failOn('getApiKey');
  expect(await refreshSnapshot(app)).toMatchObject({
    reason: 'keychain_locked',
    total: 5,
  });

  app.keychain.clearFailures();

  expect(await refreshSnapshot(app)).toMatchObject({ total: 86.4 });
});

test('a restored phone asks for the key, and works once it is entered', async () => {
  const app = await launchStore({ services });
  app.keychain.entries.clear();
  await refreshSnapshot(app);
  expect(app.select(selectCredential, 'a').hasKey).toBe(false);

  await app.dispatch(saveCard(createDraft(card)));

  expect(await refreshSnapshot(app)).toMatchObject({ total: 86.4 });
});

describe.each(['setMany', 'getMany'])('while %s fails', methodName => {
  async function refreshWithFailure() {
    const app = await launchStore({ services });
    app.storage.failOn(methodName);
    await app.dispatch(refreshAllCards());
    await app.dispatch(runCheck('a'));
    app.storage.clearFailures();
    return app;
  }

  test('the notice shows until a write succeeds', async () => {
    const app = await refreshWithFailure();
    expect(app.select(selectStorageNotice)).toBe('write_failed');

    await app.dispatch(enterBackground());

    expect(app.select(selectStorageNotice)).toBeNull();
  });

  test('the retry stores the snapshot and each result once', async () => {
    const app = await refreshWithFailure();

    await app.dispatch(enterBackground());

    const { select } = await app.relaunch();
    expect(select(selectSnapshot, 'a').total).toBe(86.4);
    expect(select(selectRecentResults, 'a')).toHaveLength(2);
  });

  test('the retry stores no result of a deleted card', async () => {
    const app = await refreshWithFailure();

    await app.dispatch(deleteCard('a'));
    await app.dispatch(enterBackground());

    expect(listKeys(app.storage, 'checkResults')).toEqual([]);
  });
});

test.each([
  ['an hour', '2027-01-10T11:00:00.000Z'],
  ['a year', '2026-01-10T12:00:00.000Z'],
])('a clock moved back by %s still refreshes and shows it', async (_, now) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') });
  const app = await launchStore({ services });
  await app.dispatch(refreshAllCards());
  jest.setSystemTime(Date.parse(now));

  await app.dispatch(refreshStaleCards());

  const { select } = await app.relaunch();
  expect(select(selectSnapshot, 'a').fetchedAt).toBe(now);
  expect(select(selectLatestResult, 'a').startedAt).toBe(now);
});

describe('backgrounding mid-request', () => {
  async function interruptRefresh() {
    const app = await launchStore({
      services: [card],
      fetch: createBlockedMock(fetchInProcess),
      checkConnection: createBlockedMock(checkConnectionInProcess),
    });
    app.dispatch(refreshAllCards());
    await flushPromises();
    await app.dispatch(enterBackground());
    app.fetch.release();
    app.checkConnection.release();
    await flushPromises();
    return app;
  }

  test('aborts both requests', async () => {
    const app = await interruptRefresh();

    expect(app.fetch.mock.calls[0][1].signal.aborted).toBe(true);
    expect(app.checkConnection.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('records nothing and leaves the card idle', async () => {
    const app = await interruptRefresh();

    expect(
      [
        selectSnapshot,
        selectLatestResult,
        selectIsRefreshing,
        selectIsChecking,
      ].map(selector => app.select(selector, 'a')),
    ).toEqual([undefined, undefined, false, false]);
  });

  test('does not block the next refresh', async () => {
    const app = await interruptRefresh();

    expect(await refreshSnapshot(app)).toMatchObject({ status: 'ok' });
  });
});

test.each([
  ['resets', response => response.socket.resetAndDestroy()],
  [
    'sends half a body',
    response =>
      response
        .writeHead(200, { 'Content-Length': 100 })
        .write('{"balance_infos":', () => response.destroy()),
  ],
])('a server that %s keeps the values until it recovers', async (_, reply) => {
  const origin = await startLoopbackServer((request, response) =>
    reply(response),
  );
  const app = await launchStore({ services });
  app.fetch.mockImplementationOnce((url, options) => fetch(origin, options));

  expect(await refreshSnapshot(app)).toMatchObject({
    status: 'network_error',
    total: 5,
  });
  expect(await refreshSnapshot(app)).toMatchObject({ status: 'ok' });
});

test('a server that stalls keeps the values until it recovers', async () => {
  jest.useFakeTimers();
  const app = await launchStore({ services });
  app.fetch.mockImplementationOnce(createBlockedMock());

  const stalledRefresh = refreshSnapshot(app);
  await jest.advanceTimersByTimeAsync(15000);

  expect(await stalledRefresh).toMatchObject({ reason: 'timeout', total: 5 });
  expect(await refreshSnapshot(app)).toMatchObject({ status: 'ok' });
});
