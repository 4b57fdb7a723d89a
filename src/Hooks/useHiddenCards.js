import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOrderedCards } from '../Redux/selectors';
import { setCardVisibility } from '../Redux/thunks/cardThunks';

/**
 * Hidden cards in display order. A card shown through saveVisibility stays in
 * the list until the caller unmounts, so that the change can be undone.
 */
export function useHiddenCards() {
  const dispatch = useDispatch();
  const cards = useSelector(selectOrderedCards);
  const [toggledIds, setToggledIds] = useState(() => new Set());

  function saveVisibility(cardId, isVisible) {
    setToggledIds(ids => new Set(ids).add(cardId));
    return dispatch(setCardVisibility(cardId, isVisible));
  }

  return {
    cards: cards.filter(card => !card.isVisible || toggledIds.has(card.id)),
    saveVisibility,
  };
}
