import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  openSubscriptionManagement,
  purchaseSubscription,
  restorePurchases,
} from '../Redux/thunks/entitlementThunks';

const ACTIONS = {
  purchase: {
    createThunk: purchaseSubscription,
    getOutcome: ({ outcome }) => (outcome === 'cancelled' ? null : outcome),
  },
  restore: {
    createThunk: restorePurchases,
    getOutcome: ({ active }) => (active ? 'restored' : 'nothing_to_restore'),
  },
  manage: { createThunk: openSubscriptionManagement, getOutcome: () => null },
};

/**
 * Runs one store dialog at a time: runAction('purchase' | 'restore' | 'manage').
 * outcome is null, 'purchased', 'pending', 'restored', 'nothing_to_restore' or
 * '<action>_failed'.
 */
export function useBillingActions() {
  const dispatch = useDispatch();
  const [state, setState] = useState({ runningAction: null, outcome: null });
  // State alone would admit a second press that arrives before the next render.
  const isRunning = useRef(false);

  async function runAction(actionName) {
    if (isRunning.current) {
      return;
    }
    const { createThunk, getOutcome } = ACTIONS[actionName];
    isRunning.current = true;
    setState({ runningAction: actionName, outcome: null });
    const result = await dispatch(createThunk());
    isRunning.current = false;
    setState({
      runningAction: null,
      outcome: result.error ? `${actionName}_failed` : getOutcome(result),
    });
  }

  return { ...state, runAction };
}
