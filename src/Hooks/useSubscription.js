import { useSelector } from 'react-redux';
import { selectEntitlement } from '../Redux/selectors';
import { getSubscriptionStatus } from '../Utils/subscriptionStatus';
import { useNow } from './useNow';

/** The cached entitlement. status is 'free', 'trial', 'active' or 'expired'. */
export function useSubscription() {
  const entitlement = useSelector(selectEntitlement);
  const now = useNow();
  return {
    isActive: entitlement.active,
    ...getSubscriptionStatus(entitlement, now),
  };
}
