import { useSelector } from 'react-redux';
import { selectIsChecking, selectIsRefreshing } from '../Redux/selectors';

/** Separate from useService, so that a request's start re-renders only its spinner. */
export function useCardActivity(cardId) {
  return {
    isRefreshing: useSelector(state => selectIsRefreshing(state, cardId)),
    isChecking: useSelector(state => selectIsChecking(state, cardId)),
  };
}
