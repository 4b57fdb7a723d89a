import {
  selectLatestResult,
  selectRecentResults,
  selectStorageNotice,
} from '../../src/Redux/selectors';
import {
  loadRecentResults,
  readResultsSince,
  runCheck,
} from '../../src/Redux/thunks/checkThunks';
import { cleanUpStorage } from '../../src/Redux/thunks/lifecycleThunks';
import { launchStore } from '../support/launchStore';
import { listKeys } from '../support/storedData';

const NOW_MS = Date.parse('2027-01-31T12:00:00Z');
const DAY_MS = 86400000;
const TODAY_KEY = 'checkResults.a.2027-01-31';

/** Card 'a' with one result for each of `ages`, in days; its duration is the age. */
function launchWithResults(ages, options) {
  const results = ages.map(age => ({
    startedAt: new Date(NOW_MS - age * DAY_MS).toISOString(),
    durationMs: age,
  }));
  return launchStore({ services: [{ id: 'a', results }], ...options });
}

const listAges = results => results.map(result => result.durationMs);
const createDescendingRange = length => [...Array(length).keys()].reverse();

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

test('launch reads one partition per card', async () => {
  const app = await launchWithResults(createDescendingRange(30));
  const getMany = jest.spyOn(app.storage, 'getMany');

  await app.relaunch();

  expect(getMany.mock.calls.slice(1)).toEqual([[[TODAY_KEY]]]);
});

test('recording a result reads and writes one partition', async () => {
  const app = await launchWithResults(createDescendingRange(30));
  const spies = ['getAllKeys', 'getMany', 'setMany'].map(name =>
    jest.spyOn(app.storage, name),
  );

  await app.dispatch(runCheck('a'));

  expect(spies.map(spy => spy.mock.calls)).toEqual([
    [],
    [[[TODAY_KEY]]],
    [[{ schemaVersion: '1', [TODAY_KEY]: expect.any(String) }]],
  ]);
});

test('loadRecentResults loads the last 10 across days', async () => {
  const app = await launchWithResults(createDescendingRange(30));

  await app.dispatch(loadRecentResults('a'));

  expect(listAges(app.select(selectRecentResults, 'a'))).toEqual(
    createDescendingRange(10).reverse(),
  );
});

test('readResultsSince returns the range, oldest first', async () => {
  const app = await launchWithResults([2, 1.25, 1, 0, 0.25, -1]);

  const results = await app.dispatch(readResultsSince('a', NOW_MS - DAY_MS));

  expect(listAges(results)).toEqual([1, 0.25, 0]);
});

test('readResultsSince rejects when the read fails', async () => {
  const app = await launchWithResults([0]);
  app.storage.failOn('getMany');

  await expect(app.dispatch(readResultsSince('a', 0))).rejects.toThrow();
});

test('clean-up removes only days older than 30 days', async () => {
  const app = await launchWithResults([31, 30, -40]);

  await app.dispatch(cleanUpStorage());

  expect(listKeys(app.storage, 'checkResults')).toEqual([
    'checkResults.a.2027-01-01',
    'checkResults.a.2027-03-12',
  ]);
});

test('launch shows no expired result', async () => {
  const app = await launchWithResults([31]);

  expect(app.select(selectLatestResult, 'a')).toBeUndefined();
});

test('a corrupt partition is copied before a result overwrites it', async () => {
  const app = await launchWithResults([]);
  app.storage.entries.set(TODAY_KEY, '[{"id"');

  await app.dispatch(runCheck('a'));

  const [copyKey] = listKeys(app.storage, `corrupt.${TODAY_KEY}`);
  expect(app.storage.entries.get(copyKey)).toBe('[{"id"');
  expect(app.select(selectStorageNotice)).toBe('corrupt_data');
});

test('an invalid result leaves the valid results of its day', async () => {
  const results = [{ durationMs: 1 }, { outcome: 'unknown' }];

  const app = await launchStore({ services: [{ id: 'a', results }] });

  expect(listAges(app.select(selectRecentResults, 'a'))).toEqual([1]);
});
