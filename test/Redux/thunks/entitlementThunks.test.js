import { getBillingStatus } from '../../../dev/fakes/billing';
import { selectEntitlement } from '../../../src/Redux/selectors';
import {
  loadOffer,
  openSubscriptionManagement,
  purchaseSubscription,
  refreshEntitlement,
  restorePurchases,
} from '../../../src/Redux/thunks/entitlementThunks';
import { launchStore } from '../../support/launchStore';
import { createBlockedMock } from '../../support/promises';

test('a purchase is cached across a relaunch', async () => {
  const app = await launchStore();

  expect(await app.dispatch(purchaseSubscription())).toEqual({
    outcome: 'purchased',
  });
  expect((await app.relaunch()).select(selectEntitlement)).toMatchObject({
    active: true,
    inTrial: true,
  });
});

test('a successful query deactivates, and wasActive remains', async () => {
  const app = await launchStore();
  await app.dispatch(purchaseSubscription());
  app.billing.configure({ state: 'lapsed' });

  await app.dispatch(refreshEntitlement());

  expect(app.select(selectEntitlement)).toMatchObject({
    active: false,
    wasActive: true,
  });
});

test.each(
  Object.entries({
    refreshEntitlement,
    purchaseSubscription,
    restorePurchases,
    openSubscriptionManagement,
    loadOffer,
  }),
)('a failed %s keeps the cache, even past its date', async (_, createThunk) => {
  const app = await launchStore({
    billingState: 'active',
    entitlement: { expiresAt: '2020-01-01T00:00:00.000Z' },
  });
  app.billing.configure({ isReachable: false });

  expect(await app.dispatch(createThunk())).toEqual({ error: 'billing' });
  expect(app.select(selectEntitlement).active).toBe(true);
});

test('a query that started during a purchase cannot overwrite it', async () => {
  const app = await launchStore();
  app.billing.getStatus = createBlockedMock(() => getBillingStatus('none'));
  const purchase = app.dispatch(purchaseSubscription());
  const staleQuery = app.dispatch(refreshEntitlement());

  await purchase;
  app.billing.getStatus.release();
  await staleQuery;

  expect(app.select(selectEntitlement).active).toBe(true);
});

test('a slow query cannot overwrite a later query', async () => {
  const app = await launchStore();
  const slowStatus = createBlockedMock(() => getBillingStatus('none'));
  jest.spyOn(app.billing, 'getStatus').mockImplementationOnce(slowStatus);
  const staleQuery = app.dispatch(refreshEntitlement());
  app.billing.configure({ state: 'active' });

  await app.dispatch(refreshEntitlement());
  slowStatus.release();
  await staleQuery;

  expect(app.select(selectEntitlement).active).toBe(true);
});

test('restorePurchases reports what the store found', async () => {
  const app = await launchStore();
  app.billing.configure({ restoredState: 'active' });

  expect(await app.dispatch(restorePurchases())).toEqual({ active: true });
});

test('loadOffer returns the offer and the trial eligibility', async () => {
  const app = await launchStore({ billingState: 'lapsed' });

  expect(await app.dispatch(loadOffer())).toEqual({
    offer: app.billing.getScript().offer,
    isTrialEligible: false,
  });
});
