import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadOffer } from '../Redux/thunks/entitlementThunks';

/**
 * The store's offer, null while loading or after a failure. Its trialPeriod is
 * null unless this account is eligible for the trial.
 */
export function useOffer() {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  const reloadOffer = useCallback(async () => {
    setResult({});
    setResult(await dispatch(loadOffer()));
  }, [dispatch]);

  useEffect(() => {
    reloadOffer();
  }, [reloadOffer]);

  const { offer, isTrialEligible, error } = result;
  return {
    offer: offer
      ? { ...offer, trialPeriod: isTrialEligible ? offer.trialPeriod : null }
      : null,
    hasFailed: Boolean(error),
    reloadOffer,
  };
}
