import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshAllCards } from '../Redux/thunks/refreshThunks';

export function useRefreshAll() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAll() {
    setIsRefreshing(true);
    await dispatch(refreshAllCards());
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshAll };
}
