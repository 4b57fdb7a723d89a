import { createFakeStorage, READ_METHODS } from '../../dev/fakes/storage';
import {
  selectCardCount,
  selectCheckConfig,
  selectCredential,
  selectSettings,
  selectStorageNotice,
} from '../../src/Redux/selectors';
import { storageNoticeDismissed } from '../../src/Redux/slices/appStatusSlice';
import { loadStore } from '../../src/Redux/store';
import { cleanUpStorage } from '../../src/Redux/thunks/lifecycleThunks';
import { updateSettings } from '../../src/Redux/thunks/settingsThunks';
import {
  createStoreDependencies,
  launchStore,
  openStore,
} from '../support/launchStore';
import { flushPromises } from '../support/promises';
import { listKeys } from '../support/storedData';

const services = [
  { id: 'a', plan: {} },
  { id: 'b', plan: {} },
];

const getCorruptCopy = (storage, key) =>
  storage.entries.get(listKeys(storage, `corrupt.${key}.`)[0]);

test('empty storage opens with the default settings and no notice', async () => {
  const app = await launchStore({ storage: createFakeStorage() });

  expect(app.select(selectSettings).refreshOnOpen).toBe(true);
  expect(app.select(selectStorageNotice)).toBeNull();
});

test.each([
  ['read_failed', {}, READ_METHODS],
  ['read_failed', { plans: '[' }, ['getAllKeys']],
  ['newer_version', { schemaVersion: '2', cards: '{"new":1}' }, []],
])('%s writes nothing (%j)', async (status, rawEntries, failingMethods) => {
  const dependencies = createStoreDependencies({ services, rawEntries });
  const entriesBefore = new Map(dependencies.storage.entries);
  dependencies.storage.failOn(...failingMethods);

  expect(await loadStore(dependencies)).toEqual({ status });
  await flushPromises();
  expect(dependencies.storage.entries).toEqual(entriesBefore);
});

test('a change writes only its collection and the schema version', async () => {
  const app = await launchStore({ services });
  const setMany = jest.spyOn(app.storage, 'setMany');

  await app.dispatch(updateSettings({ hideIps: true }));
  await flushPromises();

  expect(setMany.mock.calls).toEqual([
    [{ schemaVersion: '1', settings: expect.any(String) }],
  ]);
});

test.each([
  ['plans', '[{"cardId":'],
  ['plans', '{}'],
  ['plans', '[null,5]'],
  ['balanceSnapshots', ''],
  ['spendRecords', '[{"cardId":"a","baseline":null,"intervals":[null]}]'],
  ['spendRecords', '[{"cardId":"a","baseline":null,"intervals":5}]'],
  ['settings', 'null'],
  ['entitlement', '[]'],
  ['schemaVersion', 'one'],
])('%s holding %p is copied and reported', async (key, text) => {
  const app = await launchStore({ services, rawEntries: { [key]: text } });

  await app.dispatch(cleanUpStorage());

  expect(getCorruptCopy(app.storage, key)).toBe(text);
  expect(app.select(selectStorageNotice)).toBe('corrupt_data');
  expect(app.select(selectCardCount)).toBe(2);
});

describe('one invalid card', () => {
  const launchWithInvalidCard = () =>
    launchStore({ services: [...services, { colorHex: 'red', plan: {} }] });

  test('leaves the valid cards', async () => {
    const app = await launchWithInvalidCard();

    expect(app.select(selectCardCount)).toBe(2);
  });

  test('has its plan copied too', async () => {
    const app = await launchWithInvalidCard();

    await app.dispatch(cleanUpStorage());

    expect(JSON.parse(getCorruptCopy(app.storage, 'plans'))).toHaveLength(3);
  });

  test('is reported at one launch only', async () => {
    const app = await launchWithInvalidCard();
    await app.dispatch(cleanUpStorage());

    expect((await app.relaunch()).select(selectStorageNotice)).toBeNull();
  });
});

test('a copy that failed to write is part of the next write', async () => {
  const app = await launchStore({ rawEntries: { settings: '{"hide' } });
  app.storage.failOn('setMany');
  await app.dispatch(cleanUpStorage());
  app.storage.clearFailures();

  await app.dispatch(updateSettings({ hideIps: true }));

  expect(getCorruptCopy(app.storage, 'settings')).toBe('{"hide');
});

test('dismissing the corrupt data notice reveals a failed write', async () => {
  const app = await launchStore({ rawEntries: { plans: '[' } });
  app.storage.failOn('setMany');
  await app.dispatch(cleanUpStorage());

  app.dispatch(storageNoticeDismissed());

  expect(app.select(selectStorageNotice)).toBe('write_failed');
});

test.each([
  ['appearance', 'sepia', 'system'],
  ['lastRatesJson', '{"base":"USD","rates":{"CNY":-1}}', null],
])('an invalid %s resets only that setting', async (field, value, expected) => {
  const app = await launchStore({
    settings: { hideIps: true, [field]: value },
  });

  expect(app.select(selectSettings)).toMatchObject({
    hideIps: true,
    [field]: expected,
  });
});

test('a card without a credential or check settings gets defaults', async () => {
  const dependencies = createStoreDependencies({ services });
  await dependencies.storage.removeMany(['credentials', 'checkConfigs']);

  const app = await openStore(dependencies);

  expect(app.select(selectCredential, 'a').hasKey).toBe(false);
  expect(app.select(selectCheckConfig, 'a').endpointUrl).toBe('');
});

test('any JSON value in any field of a record still opens', async () => {
  const { entries } = createStoreDependencies({
    services: [
      {
        plan: {},
        snapshot: {},
        spendRecord: { baseline: null, intervals: [] },
        results: [{}],
      },
    ],
  }).storage;
  entries.delete('schemaVersion');
  const values = [null, undefined, 5, 'text', true, [], [null], {}, [[]]];

  for (const [key, text] of entries) {
    const stored = JSON.parse(text);
    const [record] = [stored].flat();
    for (const field of Object.keys(record)) {
      for (const value of values) {
        const changed = { ...record, [field]: value };
        const json = JSON.stringify(stored === record ? changed : [changed]);
        const storage = createFakeStorage(new Map(entries).set(key, json));

        expect([json, (await loadStore({ storage })).status]).toEqual([
          json,
          'ready',
        ]);
      }
    }
  }
});
