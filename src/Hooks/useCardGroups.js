import { shallowEqual, useSelector } from 'react-redux';
import { selectOrderedCards } from '../Redux/selectors';

function useVisibleCardIds(isFavorite) {
  return useSelector(
    state =>
      selectOrderedCards(state)
        .filter(card => card.isVisible && card.isFavorite === isFavorite)
        .map(card => card.id),
    shallowEqual,
  );
}

/** The ids of visible cards in display order, in the two groups that reorder separately. */
export function useCardGroups() {
  return {
    favoriteIds: useVisibleCardIds(true),
    otherIds: useVisibleCardIds(false),
  };
}
