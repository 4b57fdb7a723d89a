import { buildService } from '../../dev/scenarios/builders';
import { loadStore } from '../../src/Redux/store';
import { flushPromises } from './promises';
import { createSeededDependencies } from './seededDependencies';

afterEach(() => jest.useRealTimers());

/** Takes the options of createSeededDependencies; `services` are buildService options. */
export function createStoreDependencies({ services = [], ...options } = {}) {
  return createSeededDependencies({
    services: services.map(buildService),
    ...options,
  });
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
