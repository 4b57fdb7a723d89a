import { useSelector } from 'react-redux';
import { selectCanAddCard, selectCardCount } from '../Redux/selectors';

/** Hidden cards are included in cardCount. */
export function useCardLimit() {
  return {
    cardCount: useSelector(selectCardCount),
    canAddCard: useSelector(selectCanAddCard),
  };
}
