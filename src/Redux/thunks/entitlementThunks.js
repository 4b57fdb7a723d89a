import { entitlementVerified } from '../slices/recordsSlice';

const BILLING_ERROR = { error: 'billing' };

/** Caches `status`, unless a reply with a later `sequenceNumber` was cached. */
function applyStatus({ active, inTrial, expiresAt }, sequenceNumber) {
  return (dispatch, _getState, { entitlementSequence }) => {
    if (sequenceNumber > entitlementSequence.applied) {
      entitlementSequence.applied = sequenceNumber;
      const lastVerifiedAt = new Date().toISOString();
      dispatch(
        entitlementVerified({ active, inTrial, expiresAt, lastVerifiedAt }),
      );
    }
  };
}

/**
 * Runs a store dialog and resolves to `getOutcome(status)`. Its status is
 * numbered on arrival, so it supersedes every query that started earlier.
 */
function createDialogThunk(showDialog, getOutcome) {
  return (dispatch, _getState, { billing, entitlementSequence }) =>
    showDialog(billing).then(
      status => {
        dispatch(applyStatus(status, ++entitlementSequence.issued));
        return getOutcome(status);
      },
      () => BILLING_ERROR,
    );
}

/** A failed query keeps the cached entitlement. */
export function refreshEntitlement() {
  return (dispatch, _getState, { billing, entitlementSequence }) => {
    const sequenceNumber = ++entitlementSequence.issued;
    return billing.getStatus().then(
      status => {
        dispatch(applyStatus(status, sequenceNumber));
        return {};
      },
      () => BILLING_ERROR,
    );
  };
}

export function purchaseSubscription() {
  return createDialogThunk(
    billing => billing.purchase(),
    status => ({ outcome: status.purchaseOutcome }),
  );
}

export function restorePurchases() {
  return createDialogThunk(
    billing => billing.restore(),
    ({ active }) => ({ active }),
  );
}

export function openSubscriptionManagement() {
  return createDialogThunk(
    billing => billing.openManagement(),
    () => ({}),
  );
}

export function loadOffer() {
  return (_dispatch, _getState, { billing }) =>
    Promise.all([billing.getOffer(), billing.isTrialEligible()]).then(
      ([offer, { isEligible }]) => ({ offer, isTrialEligible: isEligible }),
      () => BILLING_ERROR,
    );
}
