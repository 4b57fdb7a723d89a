import { READ_METHODS } from '../fakes/storage';
import { buildUsedService, getTimeMinutesAgo } from './serviceHistory';
import {
  listExtremeServices,
  listManyServices,
  listRelayServices,
  listTypicalServices,
} from './serviceOptions';

const createPopulatedScenario = () => ({
  serviceOptions: listTypicalServices(),
  billingState: 'trial',
  settings: {
    homeCurrency: 'USD',
    lastRatesJson: JSON.stringify({ base: 'USD', rates: { CNY: 0.14 } }),
    ratesFetchedAt: getTimeMinutesAgo(7 * 24 * 60),
  },
});

// Without refreshOnOpen, each card stays in its seeded state.
const createIdleScenario = serviceOptions => ({
  serviceOptions,
  billingState: 'active',
  settings: { refreshOnOpen: false },
});

const SCENARIOS = {
  empty: () => ({ serviceOptions: [] }),
  populated: createPopulatedScenario,
  free: () => ({ serviceOptions: listTypicalServices().slice(0, 3) }),
  lapsed: () => ({
    serviceOptions: listTypicalServices().map(options => ({
      ...options,
      isVisible: true,
    })),
    billingState: 'lapsed',
  }),
  'fixed-rates': () => ({
    ...createPopulatedScenario(),
    settings: { homeCurrency: 'EUR' },
    hasFixedRates: true,
  }),
  relays: () => createIdleScenario(listRelayServices()),
  extremes: () => createIdleScenario(listExtremeServices()),
  many: () => createIdleScenario(listManyServices()),
  'read-failure': () => ({
    ...createPopulatedScenario(),
    failingStorageMethods: READ_METHODS,
  }),
  'newer-version': () => ({
    ...createPopulatedScenario(),
    rawEntries: { schemaVersion: '999' },
  }),
  'corrupt-data': () => ({
    ...createPopulatedScenario(),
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
