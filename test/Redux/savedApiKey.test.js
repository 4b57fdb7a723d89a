import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  selectCredential,
  selectSnapshot,
  selectSpendRecord,
} from '../../src/Redux/selectors';
import {
  refreshBalance,
  testApiKey,
} from '../../src/Redux/thunks/balanceThunks';
import { importCards, saveCard } from '../../src/Redux/thunks/cardThunks';
import { cleanUpStorage } from '../../src/Redux/thunks/lifecycleThunks';
import { createDraft, createImport, launchStore } from '../support/launchStore';
import { createBlockedMock, flushPromises } from '../support/promises';
import { listKeys } from '../support/storedData';

const relay = { id: 'a', providerId: 'relay', baseUrl: MOCK_URLS.oneApi };
const savedEntry = { origin: MOCK_URLS.oneApi, apiKey: TEST_API_KEYS.valid };

function launchWithKey(options) {
  const spendRecord = { baseline: null, intervals: [] };
  const { apiKey } = savedEntry;
  const services = [{ ...relay, apiKey, snapshot: {}, spendRecord }];
  return launchStore({ services, ...options });
}

const editRelay = changes => saveCard(createDraft({ ...relay, ...changes }));

test('a saved key is in the keychain only, bound to its origin', async () => {
  const app = await launchStore({ services: [relay] });
  const { apiKey } = savedEntry;

  await app.dispatch(editRelay({ apiKey, credential: { apiKey } }));
  await app.dispatch(refreshBalance('a'));
  await flushPromises();

  expect(app.keychain.entries.get('a')).toEqual(savedEntry);
  expect(
    JSON.stringify([app.getState(), ...app.storage.entries]),
  ).not.toContain(apiKey);
});

test.each([
  [{ name: 'Renamed' }, true],
  [{ baseUrl: `${MOCK_URLS.oneApi}/team` }, true],
  [{ baseUrl: `${MOCK_URLS.oneApi}:8443` }, false],
  [{ apiKey: null }, false],
])('after the edit %j, hasKey is %s', async (changes, hasKey) => {
  const app = await launchWithKey();

  await app.dispatch(editRelay(changes));

  expect(app.select(selectCredential, 'a').hasKey).toBe(hasKey);
  expect(app.keychain.entries.has('a')).toBe(hasKey);
});

test.each([
  [{ name: 'Renamed' }, false],
  [{ baseUrl: `${MOCK_URLS.oneApi}/team` }, true],
  [{ apiKey: 'new-key' }, true],
  [{ apiKey: null }, true],
])('the edit %j clears the balance: %s', async (changes, isCleared) => {
  const app = await launchWithKey();

  await app.dispatch(editRelay(changes));

  expect(!app.select(selectSnapshot, 'a')).toBe(isCleared);
  expect(!app.select(selectSpendRecord, 'a')).toBe(isCleared);
});

test('a keychain write that deletes and then fails keeps the old key', async () => {
  const app = await launchWithKey();
  const stateBefore = app.getState();
  jest.spyOn(app.keychain, 'setApiKey').mockImplementationOnce(async cardId => {
    app.keychain.entries.delete(cardId);
    throw new Error('SecItemAdd failed');
  });

  const outcome = await app.dispatch(editRelay({ apiKey: 'new-key' }));

  expect(outcome).toEqual({ error: 'keychain' });
  expect(app.keychain.entries.get('a')).toEqual(savedEntry);
  expect(app.getState()).toBe(stateBefore);
});

describe('when the second keychain write of a Save fails', () => {
  async function launchWithFailingWrite() {
    const app = await launchWithKey();
    const { setApiKey } = app.keychain;
    app.keychain.setApiKey = jest
      .fn()
      .mockImplementationOnce(setApiKey)
      .mockRejectedValue(new Error('SecItemAdd failed'));
    return app;
  }

  test('Save reports it', async () => {
    const app = await launchWithFailingWrite();

    expect(await app.dispatch(editRelay({ apiKey: 'new-key' }))).toEqual({
      error: 'key_not_stored',
    });
  });

  test('the key of a failed Save is never sent', async () => {
    const app = await launchWithFailingWrite();
    app.storage.failOn('setMany');

    await app.dispatch(editRelay({ apiKey: 'new-key' }));
    await app.dispatch(refreshBalance('a'));

    expect(app.fetch).not.toHaveBeenCalled();
  });
});

test('a refresh during a Save that fails neither uses nor loses a key', async () => {
  const app = await launchWithKey();
  app.storage.setMany = createBlockedMock(() => Promise.reject(new Error()));
  app.dispatch(editRelay({ baseUrl: MOCK_URLS.sub2api, apiKey: 'new-key' }));
  await flushPromises();

  const refresh = app.dispatch(refreshBalance('a'));
  await flushPromises();
  app.storage.setMany.release();
  await refresh;

  expect(app.select(selectSnapshot, 'a').remaining).toBeCloseTo(31.2);
});

test('an entry for another origin is not sent, and the card asks for a key', async () => {
  const app = await launchWithKey();
  app.keychain.entries.set('a', { ...savedEntry, origin: MOCK_URLS.sub2api });

  await app.dispatch(refreshBalance('a'));

  expect(app.fetch).not.toHaveBeenCalled();
  expect(app.select(selectCredential, 'a').hasKey).toBe(false);
});

test('an imported card asks for its key', async () => {
  const app = await launchStore();

  await app.dispatch(importCards(createImport([{ id: 'a', apiKey: 'key' }])));

  expect(app.select(selectCredential, 'a').hasKey).toBe(false);
});

describe('testApiKey', () => {
  const request = { cardId: 'a', providerKind: 'openai_compatible' };

  test('uses the saved key and stores nothing', async () => {
    const app = await launchWithKey();
    const stateBefore = app.getState();

    const { status } = await app.dispatch(
      testApiKey({ ...request, baseUrl: MOCK_URLS.oneApi }),
    );

    expect(status).toBe('ok');
    expect(app.getState()).toBe(stateBefore);
  });

  test('never sends the saved key to another origin', async () => {
    const app = await launchWithKey();

    const { status } = await app.dispatch(
      testApiKey({ ...request, baseUrl: MOCK_URLS.sub2api }),
    );

    expect(status).toBe('auth_error');
    expect(app.fetch).not.toHaveBeenCalled();
  });
});

describe('clean-up', () => {
  test.each([
    ['removes', {}, 0],
    ['keeps, beside a corrupt copy,', { 'corrupt.cards.1': '[' }, 1],
  ])('%s keys and results without a card', async (_, copies, count) => {
    const day = new Date().toISOString().slice(0, 10);
    const app = await launchWithKey({
      rawEntries: { ...copies, [`checkResults.orphan.${day}`]: '[]' },
    });
    app.keychain.entries.set('orphan', savedEntry);

    await app.dispatch(cleanUpStorage());

    expect(listKeys(app.keychain, 'orphan')).toHaveLength(count);
    expect(listKeys(app.storage, 'checkResults')).toHaveLength(count);
    expect(app.keychain.entries.has('a')).toBe(true);
  });

  test('keeps the key of a card that is being created', async () => {
    const app = await launchStore();
    app.keychain.listCardIds = createBlockedMock(app.keychain.listCardIds);
    app.storage.setMany = createBlockedMock(app.storage.setMany);
    const cleanUp = app.dispatch(cleanUpStorage());
    await flushPromises();
    const save = app.dispatch(saveCard(createDraft({ apiKey: 'new-key' })));

    for (const mock of [app.keychain.listCardIds, app.storage.setMany]) {
      await flushPromises();
      mock.release();
    }
    const [{ cardId }] = await Promise.all([save, cleanUp]);

    expect(app.keychain.entries.has(cardId)).toBe(true);
  });
});
