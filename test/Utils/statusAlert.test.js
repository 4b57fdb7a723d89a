import { getMostUrgentAlert } from '../../src/Utils/statusAlert';
import { createSnapshot } from '../support/snapshotFixture';

const TODAY = new Date(2027, 0, 10).getTime();

function createService(id, { renewalDay, snapshot, isVisible = true }) {
  return {
    card: { id, isVisible, lowBalanceThreshold: null },
    plan: renewalDay && { renewalDay },
    credential: { hasKey: Boolean(snapshot) },
    snapshot: snapshot && createSnapshot(snapshot),
  };
}

function getAlert(services, isOnline = true) {
  return getMostUrgentAlert({ isOnline, services, today: TODAY, now: TODAY });
}

const renewing = createService('renewing', { renewalDay: 13 });
const low = createService('low', { snapshot: { total: 0 } });
const rejected = createService('rejected', {
  snapshot: { status: 'auth_error' },
});

test('offline has the highest priority', () => {
  expect(getAlert([renewing, low, rejected], false)).toEqual({
    kind: 'offline',
  });
});

test('a rejected key has priority over a low balance', () => {
  expect(getAlert([renewing, low, rejected])).toEqual({
    kind: 'key_rejected',
    cardId: 'rejected',
  });
});

test('a low balance has priority over a renewal', () => {
  expect(getAlert([renewing, low])).toEqual({
    kind: 'low_balance',
    cardId: 'low',
  });
});

test('the soonest renewal is chosen, also on a hidden card', () => {
  const hidden = createService('hidden', { renewalDay: 11, isVisible: false });
  expect(getAlert([renewing, hidden])).toEqual({
    kind: 'renewal',
    cardId: 'hidden',
    days: 1,
  });
});

test('a renewal alerts up to 3 days ahead', () => {
  expect(getAlert([renewing]).days).toBe(3);
  expect(getAlert([createService('later', { renewalDay: 14 })])).toBeNull();
});

test('a hidden card raises no key or balance alert', () => {
  const snapshot = { status: 'auth_error', total: 0 };
  expect(
    getAlert([createService('hidden', { snapshot, isVisible: false })]),
  ).toBeNull();
});
