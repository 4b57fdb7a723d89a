import { DeviceEventEmitter, NativeModules } from 'react-native';
import { productId } from '../../src/Native/billingProduct.json';
import { createStoreBillingMock } from './nativeModuleMocks';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const DAY_MS = 86_400_000;
const INACTIVE = { active: false, inTrial: false, expiresAt: null };

const storeModule = {};
NativeModules.StoreBilling = storeModule;
const { billing } = jest.requireActual('../../src/Native/billing');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(storeModule, createStoreBillingMock());
});

describe('getStatus', () => {
  test('queries the product id and fills in omitted fields', async () => {
    expect(await billing.getStatus()).toEqual(INACTIVE);
    expect(storeModule.getStatus).toHaveBeenCalledWith(productId);
  });

  test('stays active in a grace period, after expiresAt', async () => {
    storeModule.getStatus.mockResolvedValue({
      active: true,
      expiresAt: NOW - DAY_MS,
    });
    expect(await billing.getStatus()).toEqual({
      active: true,
      inTrial: false,
      expiresAt: '2027-01-09T12:00:00.000Z',
    });
  });

  test.each([
    [{ endsAt: NOW + DAY_MS }, true],
    [{ endsAt: NOW - DAY_MS }, false],
    [{ startedAt: NOW - 6 * DAY_MS, period: 'P1W' }, true],
    [{ startedAt: NOW - 8 * DAY_MS, period: 'P1W' }, false],
    [{ startedAt: NOW - 20 * DAY_MS, period: 'P1M' }, true],
  ])('maps trial %j to inTrial %s', async (trial, inTrial) => {
    storeModule.getStatus.mockResolvedValue({ active: true, trial });
    expect(await billing.getStatus()).toMatchObject({ active: true, inTrial });
  });

  test('rejects when the store fails', async () => {
    storeModule.getStatus.mockRejectedValue(new Error('unreachable'));
    await expect(billing.getStatus()).rejects.toThrow('unreachable');
  });
});

describe('getOffer', () => {
  test.each([
    ['P7D', 7, 'day'],
    ['P1W', 7, 'day'],
    ['P4W2D', 30, 'day'],
    ['P3M', 3, 'month'],
    ['P1Y', 1, 'year'],
  ])('parses the period %s', async (period, value, unit) => {
    storeModule.getOffer.mockResolvedValue({ price: '¥12.00', period });
    expect(await billing.getOffer()).toEqual({
      price: '¥12.00',
      period: { value, unit },
      trialPeriod: null,
    });
  });

  test.each(['P', 'P1Y6M', 'PT1H'])('rejects the period %s', async period => {
    storeModule.getOffer.mockResolvedValue({ price: '$1.99', period });
    await expect(billing.getOffer()).rejects.toThrow(period);
  });
});

test.each([
  ['P1W', true],
  [null, false],
])('maps trialPeriod %s to isEligible %s', async (trialPeriod, isEligible) => {
  storeModule.getOffer.mockResolvedValue({ period: 'P1M', trialPeriod });
  expect(await billing.isTrialEligible()).toEqual({ ...INACTIVE, isEligible });
});

test.each(['pending', 'cancelled'])(
  'a %s purchase grants nothing',
  async purchaseOutcome => {
    storeModule.purchase.mockResolvedValue(purchaseOutcome);
    expect(await billing.purchase()).toEqual({ ...INACTIVE, purchaseOutcome });
  },
);

test.each([
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
  ['openManagement', 'openManagement'],
])('%s reads the status after the store call', async (method, storeMethod) => {
  storeModule[storeMethod].mockImplementation(async () => {
    await Promise.resolve();
    storeModule.getStatus.mockResolvedValue({ active: true });
  });
  expect(await billing[method]()).toMatchObject({ active: true });
});

test('delivers change events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  DeviceEventEmitter.emit('storeBillingChanged');
  unsubscribe();
  DeviceEventEmitter.emit('storeBillingChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});
