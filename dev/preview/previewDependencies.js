import { createConnectionChecker } from '../../src/Api/connectionCheckApi';
import { typedExchangeRates } from '../../src/Api/ratesApi';
import { createFakeBilling } from '../fakes/billing';
import { createFakeExchangeRates } from '../fakes/exchangeRates';
import { createFakeKeychain } from '../fakes/keychain';
import LinearGradient from '../fakes/LinearGradient';
import { createFakeNetworkStatus } from '../fakes/networkStatus';
import { createFakeNotifications } from '../fakes/notifications';
import SafeAreaProvider from '../fakes/SafeAreaProvider';
import { createFakeStorage } from '../fakes/storage';
import { createHttpTransport } from '../mockProviders/httpTransport';
import { browserFileSystem } from './browserFileSystem';
import { openPersistentMap } from './persistentMap';
import WindowSafeAreaProvider from './WindowSafeAreaProvider';

export async function createPreviewDependencies(state, { isFramed, locale }) {
  const transport = createHttpTransport(import.meta.env.MOCK_ORIGINS);
  const storage = createFakeStorage(
    await openPersistentMap('storage', state.seed?.storageEntries),
  );
  storage.failOn(...(state.failingStorageMethods ?? []));

  return {
    storage,
    keychain: createFakeKeychain(
      await openPersistentMap('keychain', state.seed?.keychainEntries),
    ),
    fetch: transport.fetch,
    checkConnection: createConnectionChecker(transport.createRequest),
    networkStatus: createFakeNetworkStatus({ isOnline: state.isOnline }),
    billing: createFakeBilling(state.billingScript),
    exchangeRates: state.hasFixedRates
      ? createFakeExchangeRates()
      : typedExchangeRates,
    clipboard: { getString: () => navigator.clipboard.readText() },
    notifications: createFakeNotifications({ permission: state.permission }),
    fileSystem: browserFileSystem,
    getSystemLocale: () => locale,
    SafeAreaProvider: isFramed ? SafeAreaProvider : WindowSafeAreaProvider,
    LinearGradient,
  };
}
