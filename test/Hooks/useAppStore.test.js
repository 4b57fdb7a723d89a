import { act, renderHook } from '@testing-library/react-native';
import { createFakeNetworkStatus } from '../../dev/fakes/networkStatus';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { useAppStore } from '../../src/Hooks/useAppStore';
import {
  selectEntitlement,
  selectIsChecking,
  selectIsOnline,
  selectLatestResult,
  selectSnapshot,
  selectToday,
} from '../../src/Redux/selectors';
import { changeAppState, reopenApp, resetAppState } from '../support/appState';
import { createStoreDependencies } from '../support/launchStore';
import { createBlockedMock, flushPromises } from '../support/promises';

const HOUR_MS = 3600000;
const services = [{ id: 'a', apiKey: TEST_API_KEYS.valid }];

async function renderAppStore(options, prepareDependencies) {
  const dependencies = createStoreDependencies({
    services,
    networkStatus: createFakeNetworkStatus(),
    ...options,
  });
  prepareDependencies?.(dependencies);
  const { result } = renderHook(() => useAppStore(dependencies));
  await act(flushPromises);
  await act(flushPromises);
  const select = (selector, cardId) =>
    selector(result.current.store.getState(), cardId);
  return { ...dependencies, result, select };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 23) });
  resetAppState();
});

test('retry opens the data after a failed read', async () => {
  const { result, storage } = await renderAppStore({}, dependencies =>
    dependencies.storage.failOn('getMany'),
  );
  expect(result.current.status).toBe('read_failed');
  storage.clearFailures();

  act(result.current.retry);
  await act(flushPromises);

  expect(result.current.status).toBe('ready');
});

test('a stalled store and clean-up do not delay readiness', async () => {
  const { result } = await renderAppStore({}, ({ billing, keychain }) => {
    billing.getStatus = createBlockedMock();
    keychain.listCardIds = createBlockedMock();
  });

  expect(result.current.status).toBe('ready');
});

test('launch cleans up', async () => {
  const app = await renderAppStore({}, ({ keychain }) =>
    keychain.entries.set('orphan', {}),
  );

  expect(app.keychain.entries.has('orphan')).toBe(false);
});

test('launch and foreground refresh stale cards', async () => {
  const app = await renderAppStore();
  jest.advanceTimersByTime(HOUR_MS);

  await reopenApp();
  await flushPromises();

  expect(app.fetch).toHaveBeenCalledTimes(2);
});

test('launch refreshes nothing when the device then reports offline', async () => {
  const subscribe = jest.fn(() => () => {});
  const app = await renderAppStore({ networkStatus: { subscribe } });

  subscribe.mock.calls[0][0](false);
  await flushPromises();

  expect(app.select(selectIsOnline)).toBe(false);
  expect(app.fetch).not.toHaveBeenCalled();
});

describe('when the network returns', () => {
  async function reconnectNetwork({ networkStatus }) {
    for (const isOnline of [false, true]) {
      networkStatus.setOnline(isOnline);
      await flushPromises();
    }
  }

  test.each([
    ['started offline', ({ networkStatus }) => networkStatus.setOnline(false)],
    [
      'failed',
      ({ fetch, checkConnection }) => {
        fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
        checkConnection.mockResolvedValueOnce({
          outcome: 'unreachable',
          durationMs: null,
          httpStatus: null,
        });
      },
    ],
    [
      'stalled',
      ({ fetch, checkConnection }) => {
        fetch.mockImplementationOnce(createBlockedMock());
        checkConnection.mockImplementationOnce(createBlockedMock());
      },
    ],
  ])('a launch refresh that %s is repeated', async (_, prepareDependencies) => {
    const app = await renderAppStore({}, prepareDependencies);

    await reconnectNetwork(app);

    expect(app.select(selectSnapshot, 'a').status).toBe('ok');
    expect(app.select(selectLatestResult, 'a').outcome).toBe('ok');
  });

  test('a launch refresh that succeeded is not repeated', async () => {
    const app = await renderAppStore();

    await reconnectNetwork(app);

    expect(app.fetch).toHaveBeenCalledTimes(1);
  });

  test('nothing is sent in the background', async () => {
    const app = await renderAppStore({}, ({ networkStatus }) =>
      networkStatus.setOnline(false),
    );
    await changeAppState('background');

    await reconnectNetwork(app);

    expect(app.fetch).not.toHaveBeenCalled();
  });
});

test('launch refreshes the entitlement', async () => {
  const app = await renderAppStore({}, ({ billing }) =>
    billing.configure({ state: 'active' }),
  );

  expect(app.select(selectEntitlement).active).toBe(true);
});

test.each([
  ['foreground', reopenApp],
  ['a billing event', billing => billing.changeState('active')],
])('%s refreshes the entitlement', async (_, triggerEvent) => {
  const app = await renderAppStore();
  app.billing.configure({ state: 'active' });

  await triggerEvent(app.billing);
  await flushPromises();

  expect(app.select(selectEntitlement).active).toBe(true);
});

test.each([
  ['inactive', true],
  ['background', false],
])('in the %s state a check keeps running: %s', async (state, isChecking) => {
  const app = await renderAppStore({ checkConnection: createBlockedMock() });

  await changeAppState(state);

  expect(app.select(selectIsChecking, 'a')).toBe(isChecking);
});

test('today changes at each midnight', async () => {
  const app = await renderAppStore();

  jest.advanceTimersByTime(25 * HOUR_MS);

  expect(app.select(selectToday)).toBe(new Date(2027, 0, 12).getTime());
});

test('today changes on foreground', async () => {
  const app = await renderAppStore();
  jest.setSystemTime(new Date(2027, 0, 3, 9));

  await reopenApp();

  expect(app.select(selectToday)).toBe(new Date(2027, 0, 3).getTime());
});
