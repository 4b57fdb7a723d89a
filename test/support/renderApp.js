import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeClipboard } from '../../dev/fakes/clipboard';
import { createFakeExchangeRates } from '../../dev/fakes/exchangeRates';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem';
import { createFakeKeychain } from '../../dev/fakes/keychain';
import LinearGradient from '../../dev/fakes/LinearGradient';
import { createFakeNetworkStatus } from '../../dev/fakes/networkStatus';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import SafeAreaProvider from '../../dev/fakes/SafeAreaProvider';
import { createFakeStorage } from '../../dev/fakes/storage';
import {
  checkConnectionInProcess,
  fetchInProcess,
} from '../../dev/mockProviders/inProcessTransport';
import { loadScenario } from '../../dev/scenarios';
import { buildStoredData } from '../../dev/scenarios/builders';
import { typedExchangeRates } from '../../src/Api/ratesApi';
import { resetAppState } from './appState';

afterEach(() => jest.useRealTimers());

/** Advances the fake clock, and renders what the timers and promises cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createDependencies({
  services,
  settings,
  billingState = 'none',
  entitlement,
  rawEntries,
  isOnline,
  hasFixedRates,
  failingStorageMethods = [],
  ...overrides
}) {
  const { storageEntries, keychainEntries } = buildStoredData({
    services: typeof services === 'function' ? services() : services,
    settings,
    billingState,
    entitlement,
    rawEntries,
  });
  const storage = createFakeStorage(storageEntries);
  storage.failOn(...failingStorageMethods);

  return {
    storage,
    keychain: createFakeKeychain(keychainEntries),
    fetch: jest.fn(fetchInProcess),
    checkConnection: jest.fn(checkConnectionInProcess),
    networkStatus: createFakeNetworkStatus({ isOnline }),
    billing: createFakeBilling({ state: billingState }),
    exchangeRates: hasFixedRates
      ? createFakeExchangeRates()
      : typedExchangeRates,
    clipboard: createFakeClipboard(),
    notifications: createFakeNotifications(),
    fileSystem: createFakeFileSystem(),
    getSystemLocale: () => 'en-US',
    SafeAreaProvider,
    LinearGradient,
    ...overrides,
  };
}

async function launchApp(dependencies) {
  resetAppState();
  render(<App dependencies={dependencies} />);
  await advanceTime();
  await screen.findAllByRole('button');
}

/**
 * Renders the whole app over fakes, with Jest's fake timers starting at `now`.
 * Resolves to the dependencies and `restartApp`. See docs/development.md.
 */
export async function renderApp({
  now = Date.now(),
  scenario,
  ...options
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const dependencies = createDependencies({
    ...(scenario && (await loadScenario(scenario))),
    ...options,
  });
  await launchApp(dependencies);

  async function restartApp() {
    await advanceTime();
    screen.unmount();
    await launchApp(dependencies);
  }

  return { ...dependencies, restartApp };
}
