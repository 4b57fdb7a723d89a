import { READ_METHODS } from '../fakes/storage';
import { buildUsedService, getTimeMinutesAgo } from './serviceHistory';
import {
  listExtremeServices,
  listManyServices,
  listRelayServices,
  listTypicalServices,
} from './serviceOptions';

const createPopulated = () => ({
  serviceOptions: listTypicalServices(),
  billingState: 'trial',
  settings: {
    homeCurrency: 'USD',
    lastRatesJson: JSON.stringify({ base: 'USD', rates: { CNY: 0.14 } }),
    ratesFetchedAt: getTimeMinutesAgo(7 * 24 * 60),
  },
});

// Without refreshOnOpen, each card stays in its seeded state.
const createShowcase = serviceOptions => ({
  serviceOptions,
  billingState: 'active',
  settings: { refreshOnOpen: false },
});

const SCENARIOS = {
  empty: () => ({ serviceOptions: [] }),
  populated: createPopulated,
  free: () => ({ serviceOptions: listTypicalServices().slice(0, 3) }),
  lapsed: () => ({
    serviceOptions: listTypicalServices().map(options => ({
      ...options,
      isVisible: true,
    })),
    billingState: 'lapsed',
  }),
  'fixed-rates': () => ({
    ...createPopulated(),
    settings: { homeCurrency: 'EUR' },
    hasFixedRates: true,
  }),
  relays: () => createShowcase(listRelayServices()),
  extremes: () => createShowcase(listExtremeServices()),
  many: () => createShowcase(listManyServices()),
  'read-failure': () => ({
    ...createPopulated(),
    failingStorageMethods: READ_METHODS,
  }),
  'newer-version': () => ({
    ...createPopulated(),
    rawEntries: { schemaVersion: '999' },
  }),
  'corrupt-data': () => ({
    ...createPopulated(),
    rawEntries: { plans: '[{"cardId":' },
  }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Resolves to options for buildStoredData, and for renderApp in tests. */
export async function loadScenario(name) {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`Unknown scenario "${name}"; expected ${SCENARIO_NAMES}`);
  }
  const { serviceOptions, ...scenario } = SCENARIOS[name]();
  const services = await Promise.all(serviceOptions.map(buildUsedService));
  return { ...scenario, services };
}
