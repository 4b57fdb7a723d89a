import { useSelector } from 'react-redux';
import { selectEntitlement } from '../Redux/selectors';

export function useIsSubscriber() {
  return useSelector(state => selectEntitlement(state).active);
}
