import { addDays } from 'date-fns/addDays';
import { createEmitter } from './emitter';

export const BILLING_STATES = ['none', 'trial', 'active', 'lapsed'];
export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unsettled',
];

const OFFER = {
  price: '$1.99',
  period: { value: 1, unit: 'month' },
  trialPeriod: { value: 7, unit: 'day' },
};
const REMAINING_DAYS = { trial: 7, active: 30 };

export function getBillingStatus(state) {
  const active = state in REMAINING_DAYS;
  return {
    active,
    inTrial: state === 'trial',
    expiresAt: active
      ? addDays(Date.now(), REMAINING_DAYS[state]).toISOString()
      : null,
  };
}

/**
 * A scripted store. `configure(changes)` changes any option silently;
 * `changeState(state)` also emits the store's change event.
 */
export function createFakeBilling(options = {}) {
  const changes = createEmitter();
  const script = {
    state: 'none',
    purchaseOutcome: 'purchased',
    // null: eligible only in the state 'none'.
    isTrialEligible: null,
    // The state that restore() finds; null keeps the current one.
    restoredState: null,
    isReachable: true,
    offer: OFFER,
    offerDelayMs: 0,
    ...options,
  };

  const isEligible = () => script.isTrialEligible ?? script.state === 'none';

  function assertReachable() {
    if (!script.isReachable) {
      throw new Error('The store is unreachable');
    }
  }

  async function getStatus() {
    assertReachable();
    return getBillingStatus(script.state);
  }

  async function purchase() {
    assertReachable();
    const { purchaseOutcome } = script;
    if (purchaseOutcome === 'unsettled') {
      return new Promise(() => {});
    }
    if (purchaseOutcome === 'failed') {
      throw new Error('The purchase failed');
    }
    if (purchaseOutcome === 'purchased') {
      script.state = isEligible() ? 'trial' : 'active';
    }
    return { ...getBillingStatus(script.state), purchaseOutcome };
  }

  return {
    getStatus,
    purchase,
    openManagement: getStatus,
    async restore() {
      assertReachable();
      script.state = script.restoredState ?? script.state;
      return getStatus();
    },
    isTrialEligible: async () => ({
      ...(await getStatus()),
      isEligible: isEligible(),
    }),
    async getOffer() {
      if (script.offerDelayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, script.offerDelayMs));
      }
      assertReachable();
      return script.offer;
    },
    subscribe: changes.subscribe,

    getScript: () => ({ ...script }),
    configure(scriptChanges) {
      Object.assign(script, scriptChanges);
    },
    changeState(state) {
      script.state = state;
      changes.emit(getBillingStatus(state));
    },
  };
}
