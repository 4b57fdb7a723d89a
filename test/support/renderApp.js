import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeClipboard } from '../../dev/fakes/clipboard';
import { createFakeExchangeRates } from '../../dev/fakes/exchangeRates';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem';
import LinearGradient from '../../dev/fakes/LinearGradient';
import { createFakeNetworkStatus } from '../../dev/fakes/networkStatus';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import SafeAreaProvider from '../../dev/fakes/SafeAreaProvider';
import { loadScenario } from '../../dev/scenarios';
import { typedExchangeRates } from '../../src/Api/ratesApi';
import { resetAppState } from './appState';
import { createSeededDependencies } from './seededDependencies';

// Local time. Renewal banners and reminder counts depend on the date.
const DEFAULT_NOW = new Date(2027, 0, 20, 12);

afterEach(() => jest.useRealTimers());

/** Advances the fake clock, and renders what the timers and promises cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Sets the clock forward without running timers. For more than a few minutes,
 * advanceTime is too slow: Reanimated's frame loop runs once per millisecond.
 */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function createDependencies({
  services,
  isOnline,
  hasFixedRates,
  failingStorageMethods = [],
  ...options
}) {
  const dependencies = createSeededDependencies({
    services: typeof services === 'function' ? services() : services,
    networkStatus: createFakeNetworkStatus({ isOnline }),
    exchangeRates: hasFixedRates
      ? createFakeExchangeRates()
      : typedExchangeRates,
    clipboard: createFakeClipboard(),
    notifications: createFakeNotifications(),
    fileSystem: createFakeFileSystem(),
    getSystemLocale: () => 'en-US',
    SafeAreaProvider,
    LinearGradient,
    ...options,
  });
  dependencies.storage.failOn(...failingStorageMethods);
  return dependencies;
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
  now = DEFAULT_NOW,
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
