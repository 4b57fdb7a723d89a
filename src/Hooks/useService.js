import { shallowEqual, useSelector } from 'react-redux';
import {
  selectCard,
  selectCheckConfig,
  selectCredential,
  selectLatestResult,
  selectPlan,
  selectSnapshot,
  selectSpendRecord,
} from '../Redux/selectors';

/** One card's records and latest result. card is undefined once it has been deleted. */
export function useService(cardId) {
  return useSelector(
    state => ({
      card: selectCard(state, cardId),
      plan: selectPlan(state, cardId),
      credential: selectCredential(state, cardId),
      checkConfig: selectCheckConfig(state, cardId),
      snapshot: selectSnapshot(state, cardId),
      spendRecord: selectSpendRecord(state, cardId),
      latestResult: selectLatestResult(state, cardId),
    }),
    shallowEqual,
  );
}
