import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { reorderCardGroup } from '../Redux/thunks/cardThunks';

export function useReorderCards() {
  const dispatch = useDispatch();
  return useCallback(
    cardIds => dispatch(reorderCardGroup(cardIds)),
    [dispatch],
  );
}
