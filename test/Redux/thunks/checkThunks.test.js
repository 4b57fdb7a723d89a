import { checkConnectionInProcess } from '../../../dev/mockProviders/inProcessTransport';
import * as selectors from '../../../src/Redux/selectors';
import { networkStatusChanged } from '../../../src/Redux/slices/appStatusSlice';
import { deleteCard, saveCard } from '../../../src/Redux/thunks/cardThunks';
import { runCheck } from '../../../src/Redux/thunks/checkThunks';
import { createDraft, launchStore } from '../../support/launchStore';
import { createBlockedMock, flushPromises } from '../../support/promises';
import { listKeys } from '../../support/storedData';

const { selectLatestResult, selectRecentResults } = selectors;

function launchWithBlockedChecks(services) {
  const checkConnection = createBlockedMock(checkConnectionInProcess);
  return launchStore({ services, checkConnection });
}

test.each([
  ['https://API.example.com:8443/v1', 'api.example.com', null],
  ['http://192.168.1.20:3000', '192.168.1.20', '192.168.1.20'],
  ['http://[fd00::1]/', 'fd00::1', 'fd00::1'],
  ['not a url', '', null],
])('a check of %s stores host %p and ip %p', async (endpointUrl, host, ip) => {
  const app = await launchStore({
    services: [{ id: 'a', checkConfig: { endpointUrl } }],
  });

  await app.dispatch(runCheck('a'));

  const { select } = await app.relaunch();
  expect(select(selectLatestResult, 'a')).toMatchObject({ host, ip });
});

test('Redux keeps the last 10 results', async () => {
  const app = await launchStore({
    services: [{ id: 'a', results: Array(12).fill({}) }],
  });

  await app.dispatch(runCheck('a'));

  expect(app.select(selectRecentResults, 'a')).toHaveLength(10);
});

test('nothing is sent while offline', async () => {
  const app = await launchStore({ services: [{ id: 'a' }] });
  app.dispatch(networkStatusChanged(false));

  await app.dispatch(runCheck('a'));

  expect(app.checkConnection).not.toHaveBeenCalled();
});

test('duplicate checks record one result', async () => {
  const app = await launchStore({ services: [{ id: 'a' }] });

  await Promise.all([app.dispatch(runCheck('a')), app.dispatch(runCheck('a'))]);

  expect(app.select(selectRecentResults, 'a')).toHaveLength(1);
});

test('a queued check starts when it gets a slot', async () => {
  jest.useFakeTimers({ now: 0 });
  const cardIds = ['a', 'b', 'c', 'd', 'e'];
  const app = await launchWithBlockedChecks(cardIds.map(id => ({ id })));
  const checks = cardIds.map(cardId => app.dispatch(runCheck(cardId)));
  await flushPromises();

  jest.setSystemTime(5000);
  app.checkConnection.release();
  await Promise.all(checks);

  expect(
    cardIds.map(id => Date.parse(app.select(selectLatestResult, id).startedAt)),
  ).toEqual([0, 0, 0, 0, 5000]);
});

test.each([
  ['a deletion', deleteCard('a')],
  [
    'a new endpoint',
    saveCard(createDraft({ id: 'a', checkConfig: { endpointUrl: '' } })),
  ],
])('a result that arrives after %s is discarded', async (_, change) => {
  const app = await launchWithBlockedChecks([{ id: 'a' }]);
  const check = app.dispatch(runCheck('a'));
  await flushPromises();

  await app.dispatch(change);
  app.checkConnection.release();
  await check;

  expect(app.select(selectRecentResults, 'a')).toEqual([]);
  expect(listKeys(app.storage, 'checkResults')).toEqual([]);
});

test("a result changes only its own card's result selectors", async () => {
  const app = await launchStore({
    services: [{ id: 'a' }, { id: 'b', results: [{}] }],
  });
  const stateBefore = app.getState();

  await app.dispatch(runCheck('a'));

  const listChangedSelectors = cardId =>
    Object.keys(selectors).filter(
      name =>
        selectors[name](stateBefore, cardId) !==
        app.select(selectors[name], cardId),
    );
  expect(listChangedSelectors('a').sort()).toEqual([
    'selectLatestResult',
    'selectRecentResults',
  ]);
  expect(listChangedSelectors('b')).toEqual([]);
});
