import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeKeychain } from '../../dev/fakes/keychain';
import { createFakeStorage } from '../../dev/fakes/storage';
import {
  checkConnectionInProcess,
  fetchInProcess,
} from '../../dev/mockProviders/inProcessTransport';
import { buildStoredData } from '../../dev/scenarios/builders';

/**
 * The fakes that the store needs, seeded from the options of buildStoredData.
 * Any other option adds or replaces the dependency of its name.
 */
export function createSeededDependencies({
  services,
  settings,
  billingState = 'none',
  entitlement,
  rawEntries,
  ...overrides
}) {
  const { storageEntries, keychainEntries } = buildStoredData({
    services,
    settings,
    billingState,
    entitlement,
    rawEntries,
  });
  return {
    storage: createFakeStorage(storageEntries),
    keychain: createFakeKeychain(keychainEntries),
    billing: createFakeBilling({ state: billingState }),
    fetch: jest.fn(fetchInProcess),
    checkConnection: jest.fn(checkConnectionInProcess),
    ...overrides,
  };
}
