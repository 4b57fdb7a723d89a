import { inspect } from 'node:util';
import fc from 'fast-check';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem';
import {
  checkConnectionInProcess,
  fetchInProcess,
} from '../../dev/mockProviders/inProcessTransport';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { FREE_CARD_LIMIT } from '../../src/Constants/limits';
import { selectServices, selectStorageNotice } from '../../src/Redux/selectors';
import { exportBackup } from '../../src/Redux/thunks/backupThunks';
import {
  deleteCard,
  importCards,
  reorderCardGroup,
  saveCard,
} from '../../src/Redux/thunks/cardThunks';
import { refreshEntitlement } from '../../src/Redux/thunks/entitlementThunks';
import {
  cleanUpStorage,
  enterBackground,
} from '../../src/Redux/thunks/lifecycleThunks';
import { refreshAllCards } from '../../src/Redux/thunks/refreshThunks';
import { createDraft, createImport, launchStore } from '../support/launchStore';
import { flushPromises } from '../support/promises';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'];

// Each key names its origin, so a request shows whether it was misdirected.
const createKey = (baseUrl, stepIndex) => `secret|${baseUrl}|${stepIndex}`;

const sortModelCards = cards => [
  ...cards.filter(card => card.isFavorite),
  ...cards.filter(card => !card.isFavorite),
];

const canAddCard = model =>
  model.isEntitled || model.cards.length < FREE_CARD_LIMIT;

/** Each action drives `run.app` and applies the expected effect to `run.model`. */
const ACTIONS = {
  async save(
    { app, model },
    { card, baseUrl, isFavorite, keyMode, fault },
    stepIndex,
  ) {
    const apiKey = { set: createKey(baseUrl, stepIndex), remove: null }[
      keyMode
    ];
    const draft = { providerId: 'relay', baseUrl, isFavorite, apiKey };
    const { cardId } = await app.dispatch(
      saveCard(createDraft({ ...draft, id: card?.id })),
    );
    const hasFailed = fault === 'storage' || (fault === 'keychain' && apiKey);
    if (hasFailed || (!card && !canAddCard(model))) {
      return;
    }
    const keepsKey = apiKey === undefined && card?.baseUrl === baseUrl;
    const savedCard = {
      id: cardId,
      baseUrl,
      isFavorite,
      apiKey: keepsKey ? card.apiKey : apiKey ?? undefined,
    };
    if (card) {
      Object.assign(card, savedCard);
    } else {
      model.cards.push(savedCard);
    }
  },

  create: (run, step, stepIndex) =>
    ACTIONS.save(run, { ...step, card: undefined }, stepIndex),

  async import({ app, model }, { baseUrl, isFavorite, fault }, stepIndex) {
    const card = { id: `imported-${stepIndex}`, baseUrl, isFavorite };
    await app.dispatch(
      importCards(createImport([{ providerId: 'relay', ...card }])),
    );
    if (fault !== 'storage' && canAddCard(model)) {
      model.cards.push(card);
    }
  },

  async export({ app, model }) {
    await app.dispatch(exportBackup());
    const { cards } = JSON.parse(app.fileSystem.savedFiles.at(-1).text);
    expect(cards.map(({ id }) => id)).toEqual(
      sortModelCards(model.cards).map(({ id }) => id),
    );
  },

  async delete({ app, model }, { card, fault }) {
    await app.dispatch(deleteCard(card?.id ?? 'missing'));
    if (fault !== 'storage') {
      model.cards = model.cards.filter(other => other !== card);
    }
  },

  async reverseGroup({ app, model }, { isFavorite, fault }) {
    const group = model.cards.filter(card => card.isFavorite === isFavorite);
    const others = model.cards.filter(card => card.isFavorite !== isFavorite);
    await app.dispatch(reorderCardGroup(group.reverse().map(({ id }) => id)));
    if (fault !== 'storage') {
      model.cards = sortModelCards([...group, ...others]);
    }
  },

  async changeSubscription({ app, model }, { isEntitled, fault }) {
    app.billing.configure({ state: isEntitled ? 'active' : 'lapsed' });
    await app.dispatch(refreshEntitlement());
    if (fault !== 'billing') {
      model.isEntitled = isEntitled;
    }
  },

  startRefresh({ app }) {
    app.dispatch(refreshAllCards());
  },

  deliverReplies({ pendingReplies }) {
    pendingReplies.splice(0).forEach(deliver => deliver());
  },

  async relaunch(run) {
    injectFault(run.app, null);
    await run.app.dispatch(enterBackground());
    run.app = await run.app.relaunch();
    await run.app.dispatch(cleanUpStorage());
  },
};

function injectFault({ storage, keychain, billing }, fault) {
  storage.clearFailures();
  keychain.clearFailures();
  billing.configure({ isReachable: fault !== 'billing' });
  if (fault === 'storage') {
    storage.failOn('setMany', 'removeMany');
  } else if (fault === 'keychain') {
    keychain.failOn('getApiKey', 'setApiKey', 'removeApiKey');
  }
}

async function startRun() {
  const pendingReplies = [];
  const delayReplies = transport =>
    jest.fn(async (...args) => {
      await new Promise(resolve => pendingReplies.push(resolve));
      return transport(...args);
    });
  const app = await launchStore({
    fetch: delayReplies(fetchInProcess),
    checkConnection: delayReplies(checkConnectionInProcess),
    fileSystem: createFakeFileSystem(),
  });
  return { app, pendingReplies, model: { cards: [], isEntitled: false } };
}

function expectStateToMatchModel({ app, model }) {
  const cards = app.select(selectServices).map(({ card, credential }) => ({
    id: card.id,
    baseUrl: credential.baseUrl,
    isFavorite: card.isFavorite,
    apiKey: credential.hasKey
      ? app.keychain.entries.get(card.id).apiKey
      : undefined,
  }));
  expect(cards).toEqual(sortModelCards(model.cards));
}

function expectNoLeakedKey({ getState, storage, fileSystem }) {
  const consoleCalls = CONSOLE_METHODS.flatMap(
    name => console[name].mock.calls,
  );
  expect(JSON.stringify(getState())).not.toMatch('secret');
  expect(JSON.stringify([...storage.entries])).not.toMatch('secret');
  expect(JSON.stringify(fileSystem.savedFiles)).not.toMatch('secret');
  // JSON.stringify would omit the message of a logged Error.
  expect(inspect(consoleCalls, { depth: null })).not.toMatch('secret');
}

function listMisdirectedRequests({ fetch }) {
  return fetch.mock.calls.filter(
    ([url, { headers }]) =>
      headers.Authorization &&
      !headers.Authorization.includes(`|${new URL(url).origin}|`),
  );
}

const FINAL_STEPS = [{ name: 'export' }, { name: 'relaunch' }];

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  cardIndex: fc.nat(9),
  baseUrl: fc.constantFrom(MOCK_URLS.oneApi, MOCK_URLS.sub2api),
  keyMode: fc.constantFrom('set', 'set', 'keep', 'remove'),
  isFavorite: fc.boolean(),
  isEntitled: fc.boolean(),
  fault: fc.constantFrom(null, null, null, 'storage', 'keychain', 'billing'),
});

beforeEach(() => CONSOLE_METHODS.forEach(name => jest.spyOn(console, name)));

afterEach(() => jest.restoreAllMocks());

test('random actions with late replies and failures match the model', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const run = await startRun();
      for (const [stepIndex, step] of [...steps, ...FINAL_STEPS].entries()) {
        const { cards } = run.model;
        const card = cards[step.cardIndex % cards.length];
        injectFault(run.app, step.fault);
        await ACTIONS[step.name](run, { ...step, card }, stepIndex);
        await flushPromises();
        expectStateToMatchModel(run);
        expectNoLeakedKey(run.app);
      }

      expect(listMisdirectedRequests(run.app)).toEqual([]);
      expect(run.app.select(selectStorageNotice)).toBeNull();
      expect(run.app.keychain.entries.size).toBe(
        run.model.cards.filter(card => card.apiKey).length,
      );
    }),
    { seed: 20270110, numRuns: 60 },
  );
});
