import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeKeychain } from '../../dev/fakes/keychain';
import { createFakeStorage } from '../../dev/fakes/storage';
import {
  checkConnectionInProcess,
  fetchInProcess,
} from '../../dev/mockProviders/inProcessTransport';
import { buildService, buildStoredData } from '../../dev/scenarios/builders';
import { loadStore } from '../../src/Redux/store';

afterEach(() => jest.useRealTimers());

/** Takes the options of buildStoredData; `services` are buildService options. */
export function createStoreDependencies({
  services = [],
  settings,
  billingState = 'none',
  entitlement,
  rawEntries,
  ...overrides
} = {}) {
  const { storageEntries, keychainEntries } = buildStoredData({
    services: services.map(buildService),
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

/** Resolves after every promise that waits for no timer or socket. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Loads a store without the lifecycle hook, so nothing runs unless dispatched. */
export async function openStore(dependencies) {
  const { store } = await loadStore(dependencies);
  return {
    ...dependencies,
    dispatch: store.dispatch,
    getState: store.getState,
    select: (selector, cardId) => selector(store.getState(), cardId),
    async relaunch() {
      await flushPromises();
      return openStore(dependencies);
    },
  };
}

export function launchStore(options) {
  return openStore(createStoreDependencies(options));
}

/** The argument of saveCard, from buildService options; `id` edits that card. */
export function createDraft({ id = null, apiKey, ...options } = {}) {
  const { card, plan, credential, checkConfig } = buildService(options);
  return { cardId: id, card, plan, credential, checkConfig, apiKey };
}

/** The argument of importCards, from a list of buildService options. */
export function createImport(serviceOptions, settings = {}) {
  const services = serviceOptions.map(buildService);
  return {
    cards: services.map(({ card }, sortIndex) => ({ ...card, sortIndex })),
    plans: services.flatMap(({ plan }) => plan ?? []),
    credentials: services.map(({ credential }) => credential),
    checkConfigs: services.map(({ checkConfig }) => checkConfig),
    settings,
  };
}

/** Wraps `implementation`; its calls wait until `release()`. */
export function createBlockedMock(implementation) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const mock = jest.fn(async (...args) => {
    await released;
    return implementation(...args);
  });
  return Object.assign(mock, { release });
}

export function listKeys({ entries }, prefix) {
  return [...entries.keys()].filter(key => key.startsWith(prefix));
}
