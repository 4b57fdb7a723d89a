import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { selectCredential } from '../../src/Redux/selectors';
import { refreshBalance } from '../../src/Redux/thunks/balanceThunks';
import {
  deleteCard,
  importCards,
  reorderCardGroup,
  saveCard,
} from '../../src/Redux/thunks/cardThunks';
import { cleanUpStorage } from '../../src/Redux/thunks/lifecycleThunks';
import {
  createDraft,
  createImport,
  createStoreDependencies,
  openStore,
} from '../support/launchStore';
import { flushPromises } from '../support/promises';
import { listKeys } from '../support/storedData';

const relay = { id: 'a', providerId: 'relay', baseUrl: MOCK_URLS.oneApi };
const services = [
  { ...relay, apiKey: 'old-key', plan: {}, snapshot: {}, results: [{}] },
  { id: 'b', name: 'Second' },
];
const editRelay = changes =>
  saveCard(createDraft({ ...relay, name: 'Edited', ...changes }));
const replaceKey = editRelay({ apiKey: 'new-key' });
const moveRelay = editRelay({ baseUrl: MOCK_URLS.sub2api, apiKey: 'new-key' });

const CHANGES = [
  ['create', saveCard(createDraft({ plan: {}, apiKey: 'new-key' }))],
  ['add a key', saveCard(createDraft({ id: 'b', apiKey: 'new-key' }))],
  ['replace the key', replaceKey],
  ['remove the key', editRelay({ apiKey: null })],
  ['change the origin', editRelay({ baseUrl: MOCK_URLS.sub2api })],
  ['change the origin and key', moveRelay],
  ['reorder', reorderCardGroup(['b', 'a'])],
  ['import', importCards(createImport([{ plan: {} }], { hideIps: true }))],
  ['delete', deleteCard('a')],
];

/** Runs `change` in a process that stops after `writeCount` writes, and relaunches. */
async function runUntilStopped(change, writeCount) {
  const dependencies = createStoreDependencies({ services });
  let attemptCount = 0;
  const interruptWrites = fake =>
    Object.fromEntries(
      Object.entries(fake).map(([name, method]) => [
        name,
        (...args) =>
          /^(set|remove)/.test(name) && ++attemptCount > writeCount
            ? new Promise(() => {})
            : method(...args),
      ]),
    );
  const stoppedApp = await openStore({
    ...dependencies,
    storage: interruptWrites(dependencies.storage),
    keychain: interruptWrites(dependencies.keychain),
  });
  stoppedApp.dispatch(change);
  await flushPromises();

  const app = await openStore(dependencies);
  await app.dispatch(cleanUpStorage());
  return { ...app, attemptCount };
}

/** One relaunched app for each count of finished writes, from none to all. */
async function runWithEveryStop(change) {
  const { attemptCount } = await runUntilStopped(change, Infinity);
  const apps = [];
  for (let writeCount = 0; writeCount <= attemptCount; writeCount++) {
    apps.push(await runUntilStopped(change, writeCount));
  }
  return apps;
}

const serializeState = app =>
  JSON.stringify(app.getState()).replace(/[\da-f-]{36}/g, 'uuid');

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10') }));

describe.each(CHANGES)('stopping at each write of "%s"', (_, change) => {
  test('leaves the state before or the state after', async () => {
    const states = (await runWithEveryStop(change)).map(serializeState);

    expect([...new Set(states)]).toEqual([states[0], states.at(-1)]);
  });

  test('leaves no orphaned key or result', async () => {
    for (const app of await runWithEveryStop(change)) {
      const credentials = Object.values(app.getState().records.credentials);
      const hasFirstCard = credentials.some(({ cardId }) => cardId === 'a');

      expect(listKeys(app.keychain, '')).toEqual(
        credentials.filter(({ hasKey }) => hasKey).map(({ cardId }) => cardId),
      );
      expect(listKeys(app.storage, 'checkResults')).toHaveLength(
        Number(hasFirstCard),
      );
    }
  });
});

test.each([
  ['a new origin', 1, moveRelay],
  ['the same origin', 1, replaceKey],
  ['the same origin', 2, replaceKey],
])(
  'a key for %s, stopped after write %i, is asked for again',
  async (_, writeCount, change) => {
    const app = await runUntilStopped(change, writeCount);

    await app.dispatch(refreshBalance('a'));

    expect(app.fetch).not.toHaveBeenCalled();
    expect(app.select(selectCredential, 'a').hasKey).toBe(false);
  },
);
