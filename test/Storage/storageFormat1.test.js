import { createFakeStorage } from '../../dev/fakes/storage';
import { selectStorageNotice } from '../../src/Redux/selectors';
import { readResultsSince } from '../../src/Redux/thunks/checkThunks';
// Phones hold this data: never edit the fixture to make a test pass.
import fixture from '../fixtures/storage-format-1.json';
import { launchStore } from '../support/launchStore';

function launchWithFixture() {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') });
  const entries = Object.entries(fixture).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return launchStore({ storage: createFakeStorage(new Map(entries)) });
}

test('nothing is reported as corrupt', async () => {
  const app = await launchWithFixture();

  expect(app.select(selectStorageNotice)).toBeNull();
});

test.each([
  'cards',
  'plans',
  'credentials',
  'checkConfigs',
  'balanceSnapshots',
  'spendRecords',
])('every record of %s opens', async key => {
  const { records } = (await launchWithFixture()).getState();

  expect(Object.values(records[key])).toMatchObject(fixture[key]);
});

test.each(['settings', 'entitlement'])('every field of %s opens', async key => {
  const { records } = (await launchWithFixture()).getState();

  expect(records[key]).toMatchObject(fixture[key]);
});

test('every check result opens', async () => {
  const app = await launchWithFixture();

  const results = await Promise.all(
    fixture.cards.map(({ id }) => app.dispatch(readResultsSince(id, 0))),
  );

  expect(results.flat()).toMatchObject(
    Object.keys(fixture)
      .filter(key => key.startsWith('checkResults.'))
      .flatMap(key => fixture[key]),
  );
});
